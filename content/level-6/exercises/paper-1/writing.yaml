- id: book-exchange-notice
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    学生会将举办一次旧书交换活动。请你以学生会的名义写一|则{2}通知，内容包括：
    一、活动的目的、时间和地点；
    二、参加方式和对书籍的要求；
    三、联系方式。
  minLength: 150
  modelAnswer: |-
    旧书交换活动通知
    各位同学：
    为了让不再使用的书籍得到充分利用，营造浓厚的阅读氛围，学生会将于四月二十日下午两点至五点，在图书馆一楼大厅举办旧书交换活动。
    有意参加的同学，请在四月十八日之前把书送到学生会办公室。每交一本书可领取一张交换券，活动当天凭券选书。所交书籍应当内容健康、干净完整，过期的报刊一律不收。活动结束后，剩余的书将捐赠给山区小学。
    如有疑问，请到学生会办公室咨询李明同学。欢迎大家积极参加！
    学生会
    四月十日
  translation: |-
    Notice of a Used Book Exchange
    Dear students,
    To make full use of books that are no longer needed and encourage reading, the Student Union will hold a book exchange on April 20, from 2 to 5 p.m., in the library's first-floor hall.
    To take part, bring your books to the union office before April 18. Each book earns one voucher, with which you choose a book on the day. Books should be suitable in content, clean and complete; old periodicals are not accepted. Leftover books will go to a mountain primary school.
    For questions, see Li Ming at the union office. Everyone is welcome!
    The Student Union
    April 10
  explanation: A notice has a title, a form of address, the body, the issuer and the date. Open with 为了… and 将于…举办, then take the listed points in order, using formal words such as 凭, 应当 and 如有疑问.

- id: convenience-and-ability
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 导航替我们认路，软件替我们翻译。有人认为，技术越便捷，人的能力就越差。你同意这种看法吗？请写一篇文章，谈谈你的观点并说明理由。
  minLength: 250
  modelAnswer: |-
    有人担心，技术越便捷，人的能力就越差。在我看来，能力是否下降，并不取决于技术本身，而取决于我们怎样使用它。
    不可否认，过度依赖技术确实有害。我有个朋友出门全靠导航，有一次手机没电，竟然在自己家附近迷了路。长期不用的能力，难免会慢慢丧失。
    然而，技术也能帮助人进步。我学中文时，总是先自己翻译，再跟软件的结果进行比较，从中发现漏洞。这样一来，软件不但没有取代我的思考，反而成了随时可以请教的老师。同样的工具，用法不同，效果就完全不同。
    因此，与其拒绝技术，不如学|会合理地利用它。把单调重复的任务交给机器，把判断和创造留给自己，我们才能在享受便利的同时不断成长，真正成为技术的主人。
  translation: |-
    Some worry that the handier technology gets, the less capable we become. To me, that depends not on technology itself but on how we use it.
    Overreliance is undeniably harmful. A friend of mine relies entirely on navigation and once got lost near home when his phone died. Abilities left unused inevitably fade.
    Yet technology can also help us improve. When studying Chinese, I translate first and then compare my version with the software's to find my gaps. Far from replacing my thinking, it has become a teacher that I can consult at any time. The same tool used differently has a wholly different effect.
    So rather than reject technology, we should learn to use it sensibly. By giving machines the repetitive tasks and keeping judgment and creation for ourselves, we can keep growing while enjoying the convenience, and truly be masters of technology.
  explanation: State your position first, concede a point with 不可否认, turn with 然而 and support each side with an example. 与其…不如… makes a firm conclusion.
