- id: volunteer-recruitment
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你所在的城市将举办国际马拉松比赛。请你为{wèi}组织方写一|则{2}招聘志愿者的启事，内容包括：
    一、服务的时间和工作内容；
    二、报名条件；
    三、志愿者的待遇和报名方式。
  minLength: 150
  modelAnswer: |-
    志愿者招聘启事
    我市国际马拉松比赛将于十月十五日举行。为{wèi}保障赛事顺利进行，现面向社会招收志愿者两百名。
    服务时间为{wéi}比赛当天早上六点至下午两点，主要工作包括引导选手、发放饮用水以及维持现场秩序。报名者须年满十八岁，身体健康，责任心强，并能参加赛前的统一培训。会说外语或掌握急救技能的人员优先录用。
    我们将为{wèi}志愿者提供服装、午餐和交通补贴，活动结束后还将发放服务证书。有意者请在九月三十日之前，登录比赛官方网站填写报名表。名额有限，期待您的加入！
    马拉松比赛组织委员会
    九月一日
  translation: |-
    Volunteers Wanted
    Our city's international marathon will be held on October 15. To help it run smoothly, we are recruiting 200 volunteers from the public.
    Service runs from 6 a.m. to 2 p.m. on race day and mainly involves guiding runners, handing out water and keeping order. Applicants must be at least 18, healthy and responsible, and able to attend training beforehand. Those with a foreign language or first aid skills have priority.
    We provide clothing, lunch and a travel allowance, and a certificate afterward. To apply, complete the form on the official website before September 30. Places are limited, and we look forward to having you!
    Marathon Organizing Committee
    September 1
  explanation: Give the reason first, then duties, requirements, benefits and how to apply. Set phrases such as 现面向社会, 优先录用 and 有意者请 give the notice its formal tone.

- id: process-or-result
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 有人说“结果决定一切”，也有人说“过程比结果更重要”。你怎么看？请结合自己的经历或见闻，写一篇文章。
  minLength: 250
  modelAnswer: |-
    人们常常用结果来衡量一件事是否值得做。结果固然重要，但我认为，过程对一个人的影响更加长久。
    去年，我参加了一场中文演讲比赛。为此我准备了整整三个月，反复修改稿子，一个字一个字地{de}纠正声调，最后却连决赛都没进。当时我十分灰心，觉得工夫全白费了。不料半年后求职时，我竟能用中文自信地回答所有问题。原来，那三个月的努力早已变成了我的能力。
    结果往往受到运气等因素的影响，过程却掌握在自己手中。只看结果的人，失败时容易放弃，甚至会为了成功而欺骗别人；重视过程的人，则能从每次挫折中吸取教训。
    因此，我们既要树立明确的目标，更要踏实地走好每一步。奖牌也许会错过，成长却不会。
  translation: |-
    People often judge whether something is worth doing by its result. Results matter, but I think that the process has a more lasting effect.
    Last year I entered a Chinese speech contest. I prepared for three months, revising my script and correcting each tone, yet did not even reach the final. I was discouraged and thought it all wasted. But at a job interview six months later, I answered every question confidently in Chinese. Those months had become ability.
    Results often depend on luck, while the process is in our own hands. People who see only results give up easily and may even deceive others to succeed; those who value the process learn from each setback.
    So we should set clear goals and, even more, take each step solidly. We may miss the medal, but not the growth.
  explanation: The prompt asks for experience, so tell one short story and draw a general point from it. 固然…但… acknowledges the other side, and 则 contrasts two kinds of people.
