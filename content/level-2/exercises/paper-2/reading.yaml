- id: paper-2-r1-01
  type: R1
  example:
    text: 他正在给妻子打电话。
    translation: He is calling his wife.
    answer: { picture: man telephone-receiver }
  questions:
    - text: 那只{zhī}小鸟快要飞走了。
      translation: That little bird is about to fly away.
      answer: { picture: bird }
      explanation: 小鸟 is a little bird.
    - text: 我头疼，不想吃东西。
      translation: I have a headache and don't feel like eating.
      answer: { picture: face-with-head-bandage }
      explanation: 头疼 means to have a headache.
    - text: 他一下班就去跑步。
      translation: He goes running as soon as he finishes work.
      answer: { picture: man-running }
      explanation: 跑步 means to run.
    - text: 这个手表要一万多块。
      translation: This watch costs over ten thousand yuan.
      answer: { picture: watch }
      explanation: 手表 is a watch.
    - text: 公交车来了，快上车吧。
      translation: The bus is here. Hurry and get on.
      answer: { picture: bus }
      explanation: 公交车 is a bus.

- id: paper-2-r2-01
  type: R2
  example:
    text: 我____天都喝牛奶。
    translation: I drink milk every day.
    answer: 每
  questions:
    - text: 我的手机____了，不能打电话。
      translation: My phone is broken and can't make calls.
      answer: 坏
      explanation: 坏了, broken, explains 不能打电话.
    - text: 超市就在我们学校____。
      translation: The supermarket is right next to our school.
      answer: 旁边
      explanation: 在 plus a place takes a position word such as 旁边.
    - text: 老师____我们多听、多说。
      translation: The teacher tells us to listen and speak more.
      answer: 让
      explanation: 让 plus a person and a verb means to have someone do something.
    - text: |-
        女：你还____我吗？
        男：你是小王，我的高中同学！
      translation: |-
        Woman: Do you still remember me?
        Man: You're Xiao Wang, my high school classmate!
      answer: 记得
      explanation: He recognizes her, so she asked 记得, remember.
    - text: |-
        男：你要红茶____绿茶？
        女：绿茶，谢谢。
      translation: |-
        Man: Would you like black tea or green tea?
        Woman: Green tea, thank you.
      answer: 还是
      explanation: 还是 offers a choice in a question.

- id: paper-2-r3-01
  type: R3
  example:
    text: 你的裤子是在哪儿买的？
    translation: Where did you buy your pants?
    answer: 在网上，很便宜。
  questions:
    - text: 喂，你怎么还没到？
      translation: Hello, why aren't you here yet?
      answer: 不好意思，我坐错车了。
      explanation: "The reply apologizes and explains: \"I took the wrong bus.\""
    - text: 你有什么爱好？
      translation: What are your hobbies?
      answer: 唱歌、画画儿，我都喜欢。
      explanation: "爱好 asks for hobbies: singing and painting."
    - text: 我能打开门吗？
      translation: May I open the door?
      answer: 可以，房间里是有点儿热。
      explanation: 可以 gives permission, and the heat is a reason to open the door.
    - text: 你弟弟有你高吗？
      translation: Is your younger brother as tall as you?
      answer: 他比我还高一点儿。
      explanation: "The reply compares their heights: \"He's even a bit taller than me.\""
    - text: 这个星期天我们去哪儿？
      translation: Where shall we go this Sunday?
      answer: 去看看爷爷奶奶吧。
      explanation: "去哪儿 invites a suggestion: \"Let's visit Grandpa and Grandma.\""

- id: paper-2-r3-02
  type: R3
  questions:
    - text: 因为昨天下大雪，
      translation: Because it snowed heavily yesterday,
      answer: 所以很多飞机都不能飞。
      explanation: "所以 completes 因为: many planes could not fly."
    - text: 这个字怎么读？
      translation: How do you read this character?
      answer: 我也不认识，问问老师吧。
      explanation: "不认识 refers to the character: \"I don't know it either. Let's ask the teacher.\""
    - text: 你们点了几个菜？
      translation: How many dishes did you order?
      answer: 四个，有鱼也有肉。
      explanation: 几个菜 is answered with 四个, including fish and meat.
    - text: 王医生的女儿今年三岁。
      translation: Dr. Wang's daughter is three this year.
      answer: 她的眼睛大大的，很爱笑。
      explanation: 她 is the little girl, who has big eyes and smiles a lot.
    - text: 你的病好点儿了吗？
      translation: Are you feeling better?
      answer: 吃了药，已经好多了。
      explanation: 好多了, much better, answers 好点儿了吗.

- id: paper-2-r4-01
  type: R4
  text: 我们学校后面有一条小路，我每天早上都在那儿跑步。
  translation: There is a path behind our school. I run there every morning.
  questions:
    - text: 他在哪儿跑步？
      translation: Where does he run?
      answer: 学校后面
      distractors: [学校前面, 他家旁边]
      explanation: 那儿 refers to the path 学校后面. 前面 would be in front.

- id: paper-2-r4-02
  type: R4
  text: 姐姐喜欢喝咖啡，我喜欢喝奶茶，爸爸妈妈都爱喝绿茶。
  translation: My older sister likes coffee, I like milk tea, and Mom and Dad both love green tea.
  questions:
    - text: 姐姐爱喝什么？
      translation: What does the older sister like to drink?
      answer: 咖啡
      distractors: [奶茶, 绿茶]
      explanation: It says 姐姐喜欢喝咖啡. 奶茶 is the writer's choice.

- id: paper-2-r4-03
  type: R4
  text: 这次考试的题虽然很多，但是我都做完了，也没做错。
  translation: There were many questions on this exam, but I finished them all and got none wrong.
  questions:
    - text: 她考得{de}怎么样？
      translation: How did she do on the exam?
      answer: 非常好
      distractors: [没做完, 错了很多]
      explanation: 都做完了 and 没做错 mean that she did very well. 很多 describes the questions, not her mistakes.

- id: paper-2-r4-04
  type: R4
  text: 李先生，您的房间在六楼，早饭七点开始，在二楼吃。
  translation: Mr. Li, your room is on the sixth floor. Breakfast starts at seven, on the second floor.
  questions:
    - text: 李先生去几楼吃早饭？
      translation: On which floor does Mr. Li have breakfast?
      answer: 二楼
      distractors: [六楼, 七楼]
      explanation: It says 在二楼吃. 六楼 is where his room is.

- id: paper-2-r4-05
  type: R4
  text: 我和丈夫是在火车上认识的，那时候我们都还是大学生。
  translation: My husband and I met on a train. We were both still university students then.
  questions:
    - text: 他们是在哪儿认识的？
      translation: Where did they meet?
      answer: 火车上
      distractors: [大学里, 飞机上]
      explanation: It says 在火车上认识的. They were 大学生, but did not meet 大学里.
