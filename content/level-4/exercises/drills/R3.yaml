- id: clauses-wrong-suitcase
  type: R3
  text: 昨天下了飞机，我拿起箱子就回了家。____，里面全是小孩儿的衣服。我赶紧给机场打电话，____。一个小时后，我们在机场见了面，____，我们都笑了。
  translation: "After my flight yesterday I grabbed a suitcase and went home. Only on opening it did I find that I had the wrong one: it was full of children's clothes. I phoned the airport at once, and the staff said that a woman was looking for her suitcase too. An hour later we met at the airport. Side by side the two cases really were identical, and we both laughed."
  questions:
    - answer: 打开一看才发现拿错了
      explanation: The case has to be opened before the writer can see what is 里面.
    - answer: 工作人员说有位女士也正在找箱子
      explanation: The staff's answer follows 打电话 and introduces the other half of 我们.
    - answer: 两个箱子放在一起真|是完全一样
      explanation: The cases can be 放在一起 only after the two people meet.

- id: clauses-breakfast
  type: R3
  text: 有些年轻人为了多睡一会儿，____。他们觉得少吃一顿没什么，中午多吃点儿就行{xíng}了。其实，经过一整夜，____，如果还饿着肚子，不但上午没有力气工作，____。
  translation: To sleep a little longer, some young people often leave home without breakfast. They think that missing a meal is no big deal and that they can just eat more at noon. In fact, after a whole night the body has had no food for about ten hours. Staying hungry not only leaves you without energy for the morning's work but in time also harms your health.
  questions:
    - answer: 常常不吃早餐就出门
      explanation: 为了多睡一会儿 gives the purpose of skipping breakfast, which 少吃一顿 then refers to.
    - answer: 身体已经十来个小时没得到食物了
      explanation: 十来个小时 spells out 经过一整夜.
    - answer: 时间久了还会影响健康
      explanation: 不但 is completed by the clause with 还会.

- id: clauses-high-speed-rail
  type: R3
  text: 我的家乡是一座很小的城市。十年前我到北京上大学的时候，____，所以一年只能回去一两次。每次走，母亲都要给我准备一大包吃的，____。前年，家乡终于通了高铁，____。我早上在北京吃完早饭出发，下午就能坐在家里喝茶。高铁不仅方便了我们这些在外地工作的人，____。邻居王叔叔把自己的老房子改成了旅馆，一到节假日，房间就全被订满了。
  translation: My hometown is a very small city. When I went to college in Beijing ten years ago, the train took a full twenty hours, so I could go back only once or twice a year. Each time I left, my mother packed me a big bag of food for fear that I would go hungry on the way. Two years ago the high-speed line finally reached us, and the same distance now takes five hours. I can set out after breakfast in Beijing and be drinking tea at home in the afternoon. The line has not only made life easier for those of us who work elsewhere but also brought the town crowds of tourists. Our neighbor Uncle Wang turned his old house into an inn, and it is fully booked every holiday.
  questions:
    - answer: 坐火车要整整二十个小时
      explanation: The long journey is the reason behind 所以一年只能回去一两次.
    - answer: 怕我在路上饿着
      explanation: 怕我在路上饿着 explains the 一大包吃的.
    - answer: 同样的距离现在五个小时就到了
      explanation: 现在五个小时 is the result of 通了高铁, and 同样的距离 looks back to the old journey.
    - answer: 也给家乡带来了大量游客
      explanation: 不仅 is completed by 也, and the tourists explain the full inn.

- id: clauses-choosing-major
  type: R3
  text: 每年高考结束后，选什么专业都是让学生和家长头疼的问题。有的人只{zhǐ}看哪个专业将来赚钱多，____，结果上了大学才发现，每天上课都是一件难受的事。还有的人完全听父母的，____。其实，社会变化得{de}很快，今天很受欢迎的专业，____。所以在做决定之前，最好先问问自己对什么感兴趣，____。适合自己的，才是最|好的。
  translation: Every year after the college entrance exam, choosing a major gives students and parents a headache. Some look only at which major will pay best, without considering whether they like it, and find at college that every class is a misery. Others simply obey their parents, because they have never thought about what they want. In fact society changes fast, and a major that is popular today may be hard to find work with in four years. So before deciding, first ask yourself what interests you, then find out what that major really involves. The best one is the one that suits you.
  questions:
    - answer: 却不考虑自己是否喜欢
      explanation: 只看……却不考虑…… names what is ignored, which leads to the misery in class.
    - answer: 因为他们从来没想过{guo}自己要什么
      explanation: 因为 explains why these students 完全听父母的.
    - answer: 四年以后也许就不好找工作了
      explanation: 四年以后 contrasts with 今天 and illustrates 变化得很快.
    - answer: 然后再去了解那个专业到底学些什么
      explanation: 先 is followed by 然后再.
