- id: story-lost-dog
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - woman-walking dog / cloud-with-rain
    - house / dog bowl-with-spoon
    - dog / camera-with-flash mobile-phone
    - old-man dog / red-heart
  minLength: 100
  modelAnswer: 一个下雨的傍晚，小红在路边发现了一只{zhī}迷路的小狗。它全身都湿了，看上去又冷又饿。小红连忙把它抱回家，给它擦干{gān}身体，又喂了些吃的。她想，主人一定急得{de}不得了，于是给小狗拍了照片，发到了小区的群里。第二天一早{yìzǎo}，一位老爷爷就找上门来。小狗一见到他，立刻摇着尾巴跑了过去。老爷爷不停地{de}表示感谢，小红心里也格外温暖。
  translation: One rainy evening Xiaohong found a lost puppy by the road. It was soaked and looked cold and hungry. She quickly carried it home, dried it and fed it. Thinking that its owner must be frantic, she took its photo and posted it in the neighborhood chat. Early next morning an old man came to her door. The puppy ran to him at once, wagging its tail. He thanked her again and again, and Xiaohong felt especially warm inside.
  explanation: Give each picture one or two sentences, link them with 连忙, 于是 and 第二天一早, and close with a feeling.

- id: essay-learning-from-failure
  type: W2
  task: Write an essay of at least 200 characters. Some say failure helps us grow more than success does. Do you agree? Draw on your own experience.
  topic: 有人说，失败比成功更能让人成长。你同意吗？请结合自己的经历谈一谈。
  minLength: 200
  modelAnswer: |-
    我同意这个观点。成功带给我们信心，失败却能让我们看清自己的不足。
    大学一年级时，我参加过{guo}一次演讲比赛。我以为自己口语不错，只练了两遍就上了台。结果一看到那么多观众，我紧张得{de}什么都想不起来，得{dé}了最后一名。难过了几天以后，我开始分析原因：一是准备不充分，二是缺乏经验。此后，我每天对着镜子练习，还主动在课堂上发言。第二年，我终于获得了二等奖。假如第一次就很顺利，我恐怕到现在还不知道准备有多重要。
    当然，失败本身并不会让人进步。只有认真总结，并且敢于再次尝试，它才能变成宝贵的经验。
  translation: |-
    I agree. Success gives us confidence, but failure shows us our weaknesses.
    In my first year of college I entered a speech contest. Thinking I spoke well, I rehearsed only twice. At the sight of the audience my mind went blank, and I came last. After a few miserable days I analyzed why: I was underprepared and inexperienced. From then on I practiced at the mirror daily and volunteered to speak in class. The next year I won second prize. Had the first attempt gone well, I might still not know how much preparation matters.
    Failure alone does not improve anyone, of course. It becomes valuable experience only when we review it carefully and dare to try again.
  explanation: State your view, support it with one experience told from cause to result, and end by qualifying the view with 只有……才…….
