- id: lost-backpack-notice
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你在图书馆丢了一个包。请写一|则{2}寻物启事，内容包括：
    一、丢失的时间和地点；
    二、包的特征和里面的物品；
    三、联系方式和感谢的话。
  minLength: 150
  modelAnswer: |-
    寻物启事
    本人于五月十二日下午四点左右，在学校图书馆三楼的阅览室丢失了一个背包。背包是棕色的，款式比较旧，右侧的口袋上挂着一个熊猫玩具。包内有一台银色的笔记本电脑、两本中文教材以及一张学生证。
    电脑里保存着我的毕业论文和大量调查资料，这些文件都没有备份，对我来说至关重要。眼看就要交论文了，我心里万分{wànfēn}着急。如果哪位同学捡到了，或者能提供有关线索，请到留学生宿舍二号楼与我联系，也可以直接交给图书馆服务台。本人将十分感激，并当面表示感谢！
    大卫
    五月十三日
  translation: |-
    Lost
    At about 4 p.m. on May 12, I lost a backpack in the third-floor reading room of the university library. It is brown and rather old-fashioned, with a toy panda hanging from the right pocket. Inside are a silver laptop, two Chinese textbooks and a student ID.
    The laptop holds my thesis and a great deal of survey material, none of it backed up, and is vital to me. The thesis is nearly due and I am extremely anxious. If you have found it or have any information, please contact me at International Dormitory 2, or hand it in at the library desk. I will be very grateful and thank you in person!
    David
    May 13
  explanation: Refer to yourself as 本人, give the time and place first, then describe features that identify the item. End with how to reach you, your thanks, your name and the date.

- id: specialist-or-generalist
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 有人认为，一个人应该专注于一个领域；也有人认为，应该广泛学习各方面的知识。你更赞同哪种观点？请写一篇文章，说明你的理由。
  minLength: 250
  modelAnswer: |-
    一个人应该专注于一个领域，还是广泛学习各种知识？我更赞同前者，因为只有先做到深入，广泛才有意义。
    首先，人的时间和精力都是有限的。今天学绘画，明天学金融，看似多才多艺，其实样样都停留在入门阶段。这就好比{hǎobǐ}挖井，到处挖浅坑的人是永远喝不到水的。
    其次，现代社会的分工日益细致，真正的难题往往要靠专业人才来解决。我们生病时，信赖的总是在某一科积累了多年经验的医生，而不是什么都只懂一点儿的人。
    当然，专注并不等于封闭。有了坚实的基础以后，再去借鉴其他领域的思路，常常能取得新的突破。总之，我们应当像大树一样，先把根深深地{de}扎进土壤里，再让枝叶向四周自由地延伸，这样才经得起风雨。
  translation: |-
    Should one focus on a single field or learn widely? I favor the former, because breadth means something only after depth.
    First, time and energy are limited. Studying painting today and finance tomorrow looks versatile but leaves you a beginner at everything. It is like digging a well: someone who digs shallow pits everywhere never reaches water.
    Second, work is ever more specialized, and hard problems usually need experts. When ill, we trust a doctor with years in one specialty, not someone who knows a little of everything.
    Of course, focus does not mean being closed. With a solid foundation, borrowing ideas from other fields often brings breakthroughs. In short, we should be like a tree: first root deeply in the soil, then let the branches spread freely, so that we can weather any storm.
  explanation: Choose a side in the opening, give two reasons with 首先 and 其次, then answer the other side with 当然. A comparison such as digging a well makes the argument concrete.
