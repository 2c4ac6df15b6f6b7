- id: story-first-tomatoes
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - old-woman girl / seedling
    - girl / droplet potted-plant
    - cloud-with-rain / umbrella potted-plant
    - girl old-woman / tomato
  minLength: 100
  modelAnswer: 春天，奶奶送给小红一盆小小的番茄苗，让她自己照顾。小红把它放在阳台上，每天一放学就去浇水，还认真地记录它长{zhǎng}高了多少。有一天突然下起了暴雨，她连忙跑过去给它打伞，自己的衣服却全湿了。两个月以后，番茄终于成熟了。小红摘下最红的三个送给奶奶。奶奶尝了一口，称赞说比买的甜多了。小红这才体会到，有付出才会有收获。
  translation: In spring Grandma gave Xiaohong a little tomato seedling to look after. She put it on the balcony, watered it every day after school and carefully recorded its growth. One day a storm broke, and she ran to hold an umbrella over it, getting soaked herself. Two months later the tomatoes finally ripened. She picked the three reddest for Grandma, who tasted one and said it was much sweeter than any from the store. Xiaohong understood then that you reap only what you work for.
  explanation: "Mark each picture with a time phrase: 春天, 每天, 有一天, 两个月以后. 这才体会到 introduces the lesson."

- id: story-returned-purse
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - boy / purse deciduous-tree
    - boy purse / thinking-face
    - boy police-officer / purse
    - woman boy / thumbs-up
  minLength: 100
  modelAnswer: 昨天放学的路上，小明在一棵大树下捡到一个钱包，里面有不少现金，还有好几张银行卡。他想，丢钱包的人一定急坏了，便站在原地等，可是半个小时过去了，也没有人来。眼看天就要黑了，他只好把钱包交给了附近派出所的警察。警察根据里面的证件，很快联系上了一位女士。她赶来以后，不停地{de}称赞小明诚实。小明虽然回家晚了，心里却高兴得{de}不得了。
  translation: On his way home from school yesterday, Xiaoming found a purse under a tree, with a good deal of cash and several bank cards. Thinking that the owner must be frantic, he waited there, but after half an hour nobody had come. As it was getting dark, he handed it to an officer at the nearby police station, who used the ID inside to reach a woman. When she arrived she praised his honesty again and again. Xiaoming got home late but was delighted.
  explanation: Give the character's thought for the second picture, and use 把 for handing the purse over. 只好 explains why he changes plan.

- id: story-getting-fit
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - man / hamburger french-fries
    - man health-worker / hospital
    - man-running / sunrise green-salad
    - man-running chequered-flag / sports-medal
  minLength: 100
  modelAnswer: 张伟以前从不运动，还特别爱吃油炸食品，体重一年比一年重。去年体检时，医生严肃地告诉他，再这样下去，身体早晚会出大问题。张伟听了很害怕，决心改变自己。他每天早起跑步，晚饭也换成了蔬菜。刚开始，他跑几百米就累得{de}不行，但始终没有放弃。一年以后，他不但瘦了十公斤，还跑完了全市的长跑比赛。拿到奖牌的那一刻，他觉得所有的汗水都是值得的。
  translation: Zhang Wei never exercised and loved fried food, and he grew heavier every year. At last year's checkup the doctor told him gravely that he would have serious trouble sooner or later. Frightened, he resolved to change. He rose early to run every day and switched to vegetables for dinner. At first a few hundred meters exhausted him, but he never gave up. A year later he had lost ten kilograms and finished the city's long-distance race. Receiving his medal, he felt that all the sweat had been worth it.
  explanation: Contrast before and after with 以前, 刚开始 and 一年以后, and report the doctor's warning as the turning point.

- id: story-power-cut
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - man woman boy / mobile-phone
    - light-bulb cross-mark / night-with-stars
    - man woman boy / candle
    - light-bulb / smiling-face-with-smiling-eyes
  minLength: 100
  modelAnswer: 周五晚上，小明一家三口像平时一样，各自低头看着手机，谁也不说话。突然，屋里一下子黑了，原来是停电了，网络也断了。妈妈找出一支蜡烛点{2}上，三个人只好围着桌子聊天儿。爸爸讲起了自己小时候的调皮事，小明也说了不少学校里的秘密，大家笑得{de}停不下来。一个小时后，灯亮了，却没有一个人去拿手机。他们约定，以后每周都要留一个晚上好好聊聊。
  translation: "On Friday evening Xiaoming and his parents were, as usual, each bent silently over a phone. Suddenly the room went dark: the power was out, and the internet too. Mom lit a candle, and the three had nothing to do but sit around the table and talk. Dad told of his childhood mischief, Xiaoming shared secrets from school, and they could not stop laughing. An hour later the lights came on, but nobody reached for a phone. They agreed to keep one evening a week for talking."
  explanation: Open with the usual situation, break it with 突然 and 原来, and let the ending echo the first picture to show what changed.

- id: story-beach-cleanup
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - woman man / beach-with-umbrella
    - beach-with-umbrella / cup-with-straw canned-food
    - gloves cup-with-straw / wastebasket
    - beach-with-umbrella sparkles / camera-with-flash
  minLength: 100
  modelAnswer: 假期里，王芳和丈夫一起去海边度假，一路上都在期待美丽的风景。可是到了那里，他们却发现到处都是游客留下的塑料杯和包装盒，心里十分失望。王芳说：“光抱怨也没用，咱们动手捡吧。”于是两个人戴上手套，把垃圾一件一件地{de}扔进垃圾桶。周围的人看见了，也纷纷加入进来。到了傍晚，海边又恢复了干净。大家一起拍了张合影，都觉得这一天格外有意义。
  translation: On vacation Wang Fang and her husband went to the seaside, looking forward to the view all the way. But they were very disappointed to find plastic cups and packaging left everywhere. "Complaining won't help," she said. "Let's pick it up." They put on gloves and binned the litter piece by piece. People around saw them and joined in. By dusk the beach was clean again. Everyone took a photo together, feeling that the day had been especially worthwhile.
  explanation: Set an expectation and overturn it with 可是……却. One line of dialogue moves the story from the problem to the action.

- id: story-forgotten-key
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - door / key red-question-mark
    - woman / mobile-phone low-battery
    - old-woman woman / dumpling
    - woman old-woman / wrapped-gift
  minLength: 100
  modelAnswer: 一天晚上，刚搬来不久的陈静下班回到家门口，才发现钥匙忘在了办公室。她想给房东打电话，手机却刚好没电了，急得{de}她不知道怎么办才好。这时，对面的门开了，一位老奶奶亲切地请她进屋，不但让她给手机充电，还给她煮了一盘饺子。两个人边吃边聊，一直等到房东送来钥匙。周末，陈静特意带着礼物去看望老奶奶。从此，她在这座陌生的城市里有了第一个朋友。
  translation: One evening Chen Jing, who had recently moved in, got home from work and found that she had left her key at the office. She tried to call the landlord, but her phone had just died, and she did not know what to do. Then the door opposite opened, and an old lady kindly asked her in, let her charge the phone and cooked her dumplings. They ate and chatted until the landlord brought a key. That weekend Chen Jing visited with a gift. She had made her first friend in the unfamiliar city.
  explanation: Build the difficulty in two steps, bring in help with 这时, and use 从此 to state the lasting result.
