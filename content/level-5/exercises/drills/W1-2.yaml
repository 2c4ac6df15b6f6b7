- id: story-kite-in-tree
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - boy kite / sun
    - wind-face / kite deciduous-tree
    - old-man / ladder deciduous-tree
    - boy old-man / kite
  minLength: 100
  modelAnswer: 星期天天气晴朗，小明带着新买的风筝去公园玩儿。风筝越飞越高，他正得意，忽然刮来一阵大风，风筝一下子挂在了树上。他跳了半天也够不着{zháo}，急得{de}快要哭了。这时，一位路过的大爷搬来梯子，小心地{de}把风筝取了下来。小明连忙道谢，并邀请大爷一起放。没想到大爷是个高手，不但教他怎么控制方向，还提醒他要选离树远的地方。两个人一直玩儿到傍晚才告别。
  translation: On a sunny Sunday Xiaoming took his new kite to the park. It flew higher and higher, and he was feeling proud when a gust blew it into a tree. He jumped and jumped but couldn't reach it, and was close to tears. Then an old man passing by fetched a ladder and carefully got it down. Xiaoming thanked him and invited him to fly it too. The old man turned out to be an expert, who taught him to steer and reminded him to keep away from trees. They played until evening.
  explanation: 正……，忽然…… brings in the accident, and 这时 the helper. 把风筝取了下来 shows the result with a 把 sentence.

- id: story-first-speech
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - woman / microphone anxious-face-with-sweat
    - woman mirror / crescent-moon
    - woman microphone / busts-in-silhouette
    - woman trophy / clapping-hands
  minLength: 100
  modelAnswer: 安娜报名参加了学校的中文演讲比赛，可她一拿起话筒就紧张得{de}满头是汗，一句话也想不起来。为了克服这个毛病，她每天晚上都对着镜子反复练习，连表情和动作也不放过{fàngguò}。比赛那天，面对台下几百名观众，她深深地{de}吸了一|口|气，讲起了自己学中文的故事，越讲越自然。最后，她居然获得了冠军。听着热烈的掌声，安娜明白了：自信是一遍一遍练出来的。
  translation: Anna entered her school's Chinese speech contest, but as soon as she picked up a microphone she broke into a sweat and forgot every word. To overcome this she practiced in front of the mirror every night, down to her expressions and gestures. On the day, facing an audience of hundreds, she took a deep breath and told the story of learning Chinese, growing more natural as she went. To her surprise she won. Hearing the warm applause, she understood that confidence comes from practicing again and again.
  explanation: 'Give each picture one step: problem, effort, test and result. 为了克服这个毛病 links the first two, and 居然 marks the surprise.'

- id: story-cat-and-vase
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - man luggage / cat
    - cat amphora / collision
    - man / angry-face broom
    - man cat / red-heart
  minLength: 100
  modelAnswer: 李明要去外地出差一天，出门前给小猫准备好了足够的食物和水。小猫独自在家觉得无聊，就跳上桌子玩儿，一不小心把花瓶撞到了地{dì}上。晚上，李明一进门就看见满地{dì}的碎片，气得{de}一边打扫一边批评它。小猫躲在角落里，一声也不敢出。过{guò}了一会儿，它悄悄走过来，靠在主人的脚边。李明的心一下子软了，他抱起小猫说：“花瓶可以再买，你没受伤就好。”
  translation: Li Ming was going away on business for a day and left his cat enough food and water. Bored at home alone, the cat jumped on the table to play and accidentally knocked a vase to the floor. That evening Li Ming came in to find pieces everywhere, and scolded the cat as he swept up. It hid in a corner, not daring to make a sound. After a while it crept over and leaned against his foot. His heart melted. He picked it up and said, "I can buy another vase, as long as you're not hurt."
  explanation: Show the change of feeling, from 气得 to 心一下子软了. One line of direct speech makes a natural ending.

- id: story-snowy-morning
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - house / cloud-with-snow
    - automobile snowflake / worried-face
    - man woman / flexed-biceps automobile
    - man woman / hot-beverage snowman
  minLength: 100
  modelAnswer: 昨天夜里下了一场大雪，早上起来，房子和马路全都变白了。张伟急着去办事，可他的车陷在雪里，怎么也开不出来。正|当{dāng}他不知道如何是好的时候，几位邻居主动走了过来。大家有的{yǒude}扫雪，有的推车，费了好大的力气，终于把车推了出去。下午回来后，张伟泡了一壶热茶请大家喝，还和他们一起在楼下堆了个雪人。天气虽然很冷，他的心里却格外温暖。
  translation: It snowed heavily last night, and by morning the houses and roads were white. Zhang Wei was in a hurry to run an errand, but his car was stuck in the snow and wouldn't move. Just as he was wondering what to do, some neighbors came over. Some cleared snow and some pushed, and with great effort they finally got the car out. When he came back that afternoon he made them a pot of hot tea, and they built a snowman together outside. Cold as it was, he felt especially warm inside.
  explanation: 正当……的时候 introduces the turning point, and 有的……有的…… describes a group at work. The ending contrasts 冷 with 温暖.
