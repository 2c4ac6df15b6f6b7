- id: wrong-name-on-award
  type: R2
  text: |-
    工作的第三年，我设计的一座小桥获了奖。那是我第一次独立负责项目，光是图纸就改了二十多遍，我早早地{de}把喜讯告诉了父母。可是证书发下来一看，____，我的名字却不见了。我又生气又委屈，认定是他抢了我的功劳，当晚就写好了辞职信。
    第二天一早{yìzǎo}，我正要去敲他的门，却听见他在里面打电话。他的声音很大，____。原来，是主办单位把“联系人”和“设计人”两栏弄反了。对方表示证书已经印好，重{chóng}做很麻烦，劝他就这么算了。他却说：“这张纸对我来说可有可无，____。你们不改，我就把奖退回去。”
    我在门外站了一会儿，悄悄地{de}回到座位上，____。半个月后，新证书寄到了，主任把它往我桌上一放，什么也没多说。直到他退休，我也没好意思告诉他，自己曾经那样误解过{guo}他。如今我也带起了徒弟，每当忍不住要对别人下结论时，____，然后提醒自己：再等一个晚上，先把事情弄清楚。
  translation: |-
    In my third year at work, a small bridge that I designed won an award. It was my first project of my own, I had revised the drawings over twenty times, and I had already told my parents the good news. But the certificate bore the director's name, and mine was nowhere. Angry and hurt, sure that he had stolen the credit, I wrote a resignation letter that night.
    Next morning, about to knock, I heard him on the phone. He was loud, as if quarreling with someone. The organizers had swapped the "contact" and "designer" fields. They said that reprinting was a bother and urged him to let it go. He said, "This paper means nothing to me, but for a young person it may matter for life. Change it or I return the award."
    I stood outside a while, went quietly back to my desk and tore the letter to pieces. Two weeks later the new certificate came, and he put it on my desk without a word. Even when he retired I was too ashamed to tell him how I had misjudged him. Now I have apprentices of my own. Whenever I am about to judge someone, I think of that morning and remind myself to wait one more night and get the facts.
  questions:
    - answer: 上面写的竟然是主任
      explanation: 竟然 gives the surprise on the certificate, and supplies the person whom 他 then refers to.
    - answer: 像是在跟什么人争吵
      explanation: It describes the loud voice on the phone, and 原来 then explains the quarrel.
    - answer: 对年轻人却可能影响一生
      explanation: 对年轻人却 contrasts with 对我来说可有可无.
    - answer: 把那封信撕得{de}粉碎
      explanation: Having learned the truth, the writer destroys the 辞职信. The unused clause about handing it in contradicts staying on.
    - answer: 我就会想起那个早晨
      explanation: 每当…时 pairs with 就, and 然后 continues the sequence.
  distractors: [只好把辞职信交给了他]

- id: grandmother-learns-to-read
  type: R2
  text: |-
    外婆六十八岁那年，忽然宣布要学认字。家里人都以为她只是一时好奇，____。没想到她真的买来了小学课本，每天做完家务就戴上眼镜，一笔一画地{de}抄。她记性不好，____，第二天早上就忘了一半。她也不灰心，把字写在小纸片上，贴得{de}满屋子都是：门上贴着“门”，米缸上贴着“米”。遇到不认识的字，她就守在门口等我放学，连书包都不让我先放下。
    我们问她为什么这么大年纪还要吃这个苦，____。直到两年后的一个下午，我放学回家，看见她坐在窗前，腿上放着一个旧铁盒，里面是几十封发黄的信。那是外公早年{zǎonián}在外地修铁路时寄回来的，他去世以后，外婆一直把它们锁在柜子的最里面。当年，每封信都是请邻居念给她听的，____，遇到亲热的话就跳过去了。
    “我总觉得他写的比人家念的长{cháng}。”外婆用手|指着，一个字一个字地{de}往下读，____，脸也慢慢地{de}红了。
  translation: |-
    At sixty-eight Grandma suddenly announced that she would learn to read. The family thought it a whim, and no one took it seriously. But she bought primary textbooks and copied them stroke by stroke after the housework. Her memory was poor, and of the characters learned one night she forgot half by morning. Undiscouraged, she stuck slips all over the house: "door" on the door, "rice" on the rice jar. When she met an unknown character, she waited at the door for me after school and would not even let me put down my bag.
    When we asked why she took such trouble at her age, she always smiled and would not answer. Two years later I came home to find her at the window with an old tin of yellowed letters, which Grandpa had sent when he was young and away building railways. Since his death she had kept them locked at the back of a cupboard. A neighbor had read each to her, and the neighbor, being easily embarrassed, skipped the affectionate parts.
    "I always felt that he wrote more than they read out." She read on word by word with her finger, her voice growing softer and her face slowly turning red.
  questions:
    - answer: 谁也没有放在心上
      explanation: It follows from thinking it a whim, and 没想到 then overturns it.
    - answer: 头天晚上刚学会的字
      explanation: It is the topic of 第二天早上就忘了一半.
    - answer: 她总是笑着不肯回答
      explanation: It responds to 我们问她, and 直到 introduces the answer at last.
    - answer: 而那位邻居脸皮薄{báo}
      explanation: The neighbor's shyness explains the skipping. The unused clause, about missing not one word, contradicts 跳过去了.
    - answer: 声音越来越小
      explanation: It describes her reading aloud, and 脸也 adds a second change.
  distractors: [对方一个字也不敢漏掉]

- id: restaurant-open-kitchen
  type: R2
  text: |-
    老李的饭馆开在一条小街上，菜做得{de}不错，回头客却不多。最让他头疼的是，常有客人等得{de}不耐烦，____。他算过{guo}，从点菜到上菜平均十五分钟，并不比别的饭馆慢。为了留住客人，他送过{guo}小菜，也在墙上装过{guo}电视，钱花了不少，却都没有什么效果。
    去年，厨房和餐厅之间的那面墙漏水，不得不拆掉。为了省钱，____，只装了一块大玻璃。厨师们起初很不自在{zìzai}，觉得一举一动都被人盯着。可是没过{guò}多久，他们就主动把灶台擦得{de}干干净净，____。
    更大的变化发生在玻璃的另|一|边。上菜的速度明明和从前一样，____。客人们看着厨师切菜、点火、装盘，知道自己的那份做到了哪一步，心里就踏实了。孩子们更是把脸贴在玻璃上，看得{de}连饭都顾不上吃。有人吃完饭，还会特地走过去，隔着玻璃竖起大拇指。一位干{gàn}了二十年的老厨师说，以前他只见得{de}到端回来的盘子，____。
  translation: |-
    Lao Li's side-street restaurant had good food but few regulars. His worst headache was customers who lost patience and left before their food came. He had worked out that the average wait was fifteen minutes, no slower than elsewhere. He had tried free appetizers and a television on the wall, at some expense and to little effect.
    Last year the wall between kitchen and dining room leaked and had to come down. To save money he did not build a new one, and only put in a big pane of glass. The cooks felt uneasy at first, with every move watched. But soon they were wiping the stoves spotless unasked, and even changing their uniforms more often.
    The bigger change was on the other side. The food came no faster, yet hardly anyone hurried the staff any more. Watching the cooks chop, fire and plate, guests knew how far along their dish was and felt at ease. Children pressed their faces to the glass, too absorbed to eat. Some went over afterward to give a thumbs-up through the glass. A cook of twenty years said that he used to see only the returned plates, and now at last he sees the people who eat.
  questions:
    - answer: 菜还没上就起身走了
      explanation: It is what the impatient guests did, and leads to his timing of the wait.
    - answer: 他没有重新砌墙
      explanation: 没有… pairs with 只装了一块大玻璃 and follows from 为了省钱.
    - answer: 连工作服也换得{de}勤了
      explanation: 连…也 adds a second sign of the cooks' new cleanliness.
    - answer: 催菜的人却几乎没有了
      explanation: 却 answers 明明和从前一样. The unused clause, about a shorter wait, contradicts the unchanged speed.
    - answer: 如今总算看到了吃饭的人
      explanation: 如今 contrasts with 以前他只见得到端回来的盘子.
  distractors: [因此等候的时间缩短了一半]

- id: general-and-the-well
  type: R2
  text: |-
    古时候，一位将军带兵穿过一片沙漠。走到第五天，带的水已经所剩不多，____。这时，前去探路的人回来报告，说十里外有一口井，只是井水很浅，一次只能打上来半桶。打完一桶，还得{děi}等上好一会儿，水才会慢慢地{de}重新冒出来。
    将军知道，消息一旦传开，几千人必定争着往前冲，到时候____，还会有人被踩伤。他想了想，下令全军按原来的队形前进，并且宣布了喝水的顺序：伤员最先，其次是士兵，然后是军官，____。
    队伍在井边排了整整一夜。身边的卫兵偷偷端来一碗水，将军看也不看，就让他送给了伤员。起初还有人担心轮不到自己，不停地{de}往前挤。可是他们一回头，看见将军正坐在队伍的末尾，嘴唇干{gān}得{de}裂开了口子，____。等将军喝上水，天已经亮了。事后有人问他，万一井水中途干{gān}了怎么办。他回答：“正因为它可能会干{gān}，____。只有我还没喝，大家才相信后面还有水。”
  translation: |-
    Long ago a general led his army across a desert. By the fifth day little water remained, and the soldiers were almost too thirsty to walk. A scout reported a well ten li away, so shallow that it gave only half a bucket at a time. After each, it took a good while to refill.
    The general knew that once word spread, thousands would rush forward, and not only would the well cave in, but men would be trampled. He ordered the army to keep formation and announced the order of drinking: the wounded, then soldiers, then officers, with himself last.
    They lined up all night. A guard secretly brought him a bowl of water, which he sent to the wounded without a glance. At first some feared missing their turn and kept pushing. But when they looked back and saw the general sitting at the end with cracked lips, they quietly returned to their places. It was dawn when he drank. Asked later what he would have done if the well had run dry, he said, "Precisely because it might, I could not possibly drink first. Only while I had not drunk would they believe that there was more."
  questions:
    - answer: 士兵们渴得{de}几乎走不动了
      explanation: It is the result of the water running low.
    - answer: 不但井会被挤塌
      explanation: 不但 pairs with 还会有人被踩伤.
    - answer: 他本人排在最后
      explanation: It ends the sequence 最先, 其次, 然后.
    - answer: 便默默地{de}退回了原位
      explanation: 一回头…便 gives the pushers' reaction. The unused clause, about rushing to the well, conflicts with the orderly night.
    - answer: 我才更不能先喝
      explanation: 正因为 pairs with 才, and 我 belongs inside the general's speech.
  distractors: [于是大家一齐冲向了井边]

- id: class-seat-experiment
  type: R2
  text: |-
    王老师教{jiāo}了十几年初中，一直为{wèi}排座位的事发愁。按个子排，高个子的家长有意见；按成绩排，____。每到开学，她的手机总是响个不停，说的都是同一件事：能不能让孩子往前坐一点儿。
    这学期，她干脆把这个难题交给了学生，只提了一个条件：不管采用什么方案，____。孩子们兴奋极了，利用午休时间争论了整整一周。有人主张抽签，有人主张先到先得{dé}，可是每种办法都有人反对。王老师坐在教室后面，好几次想开口，最后都忍住了。最后通过的方案相当复杂：全班每两周向后移动一排，最后一排换到最前面；近视的同学可以申请留在前三排，____。
    说实话，这个方案和王老师以前用过{guo}的一种差不多，当时却遭到了不少抱怨。而这一次，有家长打电话想给孩子换座位，____：“这是我们自己定的，您别管。”王老师由此明白，人们是否接受一条规则，不仅要看它的内容，____。
  translation: |-
    In over ten years of teaching middle school, Ms. Wang always fretted over seating. By height, tall pupils' parents objected; by grades, she feared hurting some children's pride. At the start of each term her phone never stopped, always about the same thing: could the child sit farther forward?
    This term she handed the problem to the pupils, on one condition: whatever the plan, it needed the support of two-thirds of the class. They argued through a week of lunch breaks. Some wanted lots and some first come, first served, but each idea had opponents. Ms. Wang sat at the back and several times stopped herself from speaking. The plan that passed was complex: everyone moves back a row every two weeks and the last row goes to the front, and nearsighted pupils may apply to stay in the first three rows but must show a hospital certificate.
    It was much like one that she had used before, to many complaints. This time, when a parent phoned to change a child's seat, the child stopped the parent: "We made this ourselves. Stay out of it." She saw that whether people accept a rule depends not only on what it says but on whether they had a part in making it.
  questions:
    - answer: 又怕伤害一些孩子的自尊
      explanation: 又 adds the drawback of the second method, parallel to the first.
    - answer: 都得{děi}有三分之二的人赞同
      explanation: 不管 pairs with 都, and states her one condition.
    - answer: 但必须出示医院的证明
      explanation: 但 limits the exception for nearsighted pupils.
    - answer: 竟被孩子本人拦住了
      explanation: It introduces the child's words 您别管. The unused clause has the teacher agreeing, which does not fit 我们自己定的.
    - answer: 还要看自己是否参与了制定
      explanation: 不仅要看 pairs with 还要看.
  distractors: [王老师只好答应了下来]

- id: postcard-from-stranger
  type: R2
  text: |-
    搬进这套旧房子以后，我每年春天都会收到一张明信片。收信人是一位姓陈的先生，____。寄信的人从不留地址，内容也只有一句话：“今年的茶采完了，一切都好。”头两年，我随手把它们塞进了抽屉。到了第三年，我开始有些不安：对方年年|报平安，____。
    我决定找一找这位陈先生。房东说不认识，邻居也只记得他被女儿接走了。我前后打了十几个电话，____。老人已经九十岁了，住在城南的一家养老院里。他告诉我，寄信的是他五十年前在山区教{jiāo}过{guo}的学生。当年那孩子家里穷，差点儿退学，是他替孩子交了三年的学费。可惜搬家时他弄丢了通讯录，____。
    我把三张明信片交给他，看着他读了一遍又一遍，又根据邮戳上的地名，帮他联系上了那个村子。今年春天，我的信箱里没有再出现给陈先生的明信片，____。里面还放着一张纸条，还是只有一句话：“这是给您的，谢谢。”
  translation: |-
    After moving into this old apartment, I got a postcard every spring. It was addressed to a Mr. Chen, presumably the previous resident. The sender left no address and wrote one line: "This year's tea is picked, and all is well." For two years I stuffed them in a drawer. In the third I grew uneasy: the sender reported every year, not knowing that no one was receiving the news.
    I decided to look for Mr. Chen. The landlord did not know him, and the neighbors recalled only that his daughter had taken him away. After a dozen calls I finally learned where he was. He was ninety and in a care home in the south of the city. The sender, he said, was a pupil whom he had taught in the mountains fifty years before. The child had nearly left school from poverty, and he had paid the fees for three years. He had lost his address book in the move, and so could not tell the pupil his new address.
    I gave him the three cards, watched him read them again and again, and, from the postmark, helped him reach the village. This spring there was no card for Mr. Chen in my mailbox, but there was a small package of new tea. The note inside was again one line: "This is for you. Thank you."
  questions:
    - answer: 大概是以前的住户
      explanation: It is the writer's guess about who Mr. Chen is.
    - answer: 却不知道根本没人收到
      explanation: 却 contrasts with 年年报平安 and explains the unease.
    - answer: 才打听到他的下落
      explanation: 才 gives the result of many calls. The unused clause, about giving up, conflicts with the meeting that follows.
    - answer: 没法把新地址告诉对方
      explanation: It is the consequence of losing the address book.
    - answer: 倒是多了一小包新茶
      explanation: 倒是 contrasts with 没有再出现, and 里面 refers to the package.
  distractors: [最后不得不放弃了寻找]
