- id: role-model
  type: character-fill
  text: 姐姐一直是我学习的[榜]样。
  distractors: [傍, 棒, 绑]
  translation: My older sister has always been my role model.
  explanation: 榜样 bǎngyàng is a role model. 榜 has 木 on the left, while 绑 (to tie) has the silk radical.

- id: expose-problem
  type: character-fill
  text: 这次检查[暴]露了不少问题。
  distractors: [爆, 抱, 报]
  translation: This inspection exposed quite a few problems.
  explanation: 暴露 means to expose. 爆, with the fire radical, is for explosions.

- id: follow-steps
  type: character-fill
  text: 请按照说明书上的步[骤]操作。
  distractors: [聚, 宙, 皱]
  translation: Please follow the steps in the manual.
  explanation: 步骤 bùzhòu means steps. 骤 is 聚 with 马 on the left.

- id: mock-others
  type: character-fill
  text: 不要[嘲]笑别人的缺点。
  distractors: [潮, 朝, 吵]
  translation: Do not mock other people's shortcomings.
  explanation: 嘲笑 is done with the mouth, so 嘲 has 口. 潮 (tide) has the water radical.

- id: keep-promise
  type: character-fill
  text: 他从来没有忘记自己的承[诺]。
  distractors: [若, 弱, 落]
  translation: He has never forgotten his promise.
  explanation: 承诺 chéngnuò is a promise. 诺 is 若 with the speech radical.

- id: meet-setback
  type: character-fill
  text: 遇到[挫]折时千万别灰心。
  distractors: [错, 措, 座]
  translation: Never lose heart when you meet a setback.
  explanation: 挫折 cuòzhé is a setback. 挫 is 坐 with the hand radical; 错 means wrong.

- id: bank-loan
  type: character-fill
  text: 他们向银行申请了一笔[贷]款。
  distractors: [货, 代, 袋]
  translation: They applied to the bank for a loan.
  explanation: 贷 has 代 above 贝. The similar 货 (goods) has 化 on top.

- id: delay-work
  type: character-fill
  text: 路上堵车，[耽]误了不少时间。
  distractors: [担, 单, 沉]
  translation: Traffic held us up for quite a while.
  explanation: 耽误 means to delay. 耽 has 耳 on the left, unlike 担 in 担心.

- id: fertile-soil
  type: character-fill
  text: 这一带的土壤十分肥[沃]。
  distractors: [卧, 握, 跃]
  translation: The soil around here is very fertile.
  explanation: 肥沃 féiwò means fertile. 沃 has the water radical.

- id: price-range
  type: character-fill
  text: 今年房价上涨的[幅]度不大。
  distractors: [福, 副, 富]
  translation: House prices have not risen by much this year.
  explanation: 幅度 is the extent of a change. 幅 has 巾 on the left; 福 means good fortune.

- id: consolidate-knowledge
  type: character-fill
  text: 做练习可以[巩]固学过{guo}的知识。
  distractors: [恐, 拱, 功]
  translation: Exercises consolidate what you have learned.
  explanation: 巩固 gǒnggù means to consolidate. Adding 心 below 巩 gives 恐 (fear).

- id: leave-trace
  type: character-fill
  text: 雪地上留下了车轮的[痕]迹。
  distractors: [狠, 恨, 根]
  translation: Wheels left tracks in the snow.
  explanation: 痕迹 hénjì is a trace. 痕 has the sickness radical, as it first meant a scar.

- id: learn-from-experience
  type: character-fill
  text: 这些经验值得我们借[鉴]。
  distractors: [签, 监, 见]
  translation: This experience is worth learning from.
  explanation: 借鉴 means to draw lessons from. 鉴 has 金 at the bottom and once meant a mirror.

- id: correct-pronunciation
  type: character-fill
  text: 老师耐心地[纠]正我的发音。
  distractors: [究, 叫, 揪]
  translation: The teacher patiently corrected my pronunciation.
  explanation: 纠正 means to correct. 纠 has the silk radical; 究 belongs to 研究.

- id: donate-books
  type: character-fill
  text: 他把自己的书全部[捐]赠给了学校。
  distractors: [损, 圈, 绢]
  translation: He donated all his books to the school.
  explanation: 捐赠 means to donate. 捐 has 月 at the bottom right, while 损 (damage) has 贝.

- id: stir-evenly
  type: character-fill
  text: 跑步时呼吸要保持均[匀]。
  distractors: [云, 勺, 句]
  translation: Keep your breathing even when you run.
  explanation: 均匀 jūnyún means even. 匀 has two strokes inside; 勺 (spoon) has one.

- id: dull-work
  type: character-fill
  text: 这份工作虽然枯[燥]，却很重要。
  distractors: [躁, 噪, 澡]
  translation: The work is dull but important.
  explanation: 枯燥 literally means dried out, so 燥 has the fire radical. 躁 means restless and 噪 noisy.

- id: perform-duty
  type: character-fill
  text: 每个公民都应当[履]行自己的义务。
  distractors: [旅, 屡, 复]
  translation: Every citizen should fulfill their obligations.
  explanation: 履行 means to fulfill. It sounds like 旅行 (to travel), which cannot take 义务.

- id: make-up-loss
  type: character-fill
  text: 再多的钱也无法[弥]补这个损失。
  distractors: [迷, 你, 谜]
  translation: No amount of money can make up for this loss.
  explanation: 弥补 means to make up for. 弥 has 弓 on the left; 迷 means lost.

- id: admire-courage
  type: character-fill
  text: 我非常[佩]服她的勇气。
  distractors: [配, 陪, 倍]
  translation: I greatly admire her courage.
  explanation: 佩服 means to admire. 佩 has the person radical; 配 means to match.

- id: frequent-contact
  type: character-fill
  text: 两国之间的贸易来往日益[频]繁。
  distractors: [贫, 品, 顿]
  translation: Trade between the two countries is ever more frequent.
  explanation: 频繁 means frequent. 频 is 步 plus 页; 贫 means poor.

- id: modest-person
  type: character-fill
  text: 他成绩优异，却十分[谦]虚。
  distractors: [歉, 嫌, 签]
  translation: His results are excellent, yet he is very modest.
  explanation: 谦虚 means modest. 谦 has the speech radical; 歉 appears in 道歉.

- id: clear-image
  type: character-fill
  text: 这台相机拍出的图像特别清[晰]。
  distractors: [析, 稀, 悉]
  translation: This camera takes very sharp images.
  explanation: 清晰 means clear. 晰 is 析 with 日 on the left.

- id: sales-channel
  type: character-fill
  text: 公司正在寻找新的销售[渠]道。
  distractors: [梁, 区, 趋]
  translation: The company is looking for new sales channels.
  explanation: 渠道 qúdào is a channel. 渠 has 巨 at the top right, unlike 梁 in 桥梁.

- id: ice-melts
  type: character-fill
  text: 她毕业后一直在金[融]行业工作。
  distractors: [容, 荣, 隔]
  translation: She has worked in finance since graduating.
  explanation: 金融 means finance. 融 has 虫 on the right; 容 means to contain.

- id: screen-resumes
  type: character-fill
  text: 我们从上百份简历中[筛]选出了五个人。
  distractors: [师, 晒, 帅]
  translation: We selected five people from over a hundred résumés.
  explanation: 筛选 means to screen. 筛 (sieve) is 师 under the bamboo radical.

- id: in-an-instant
  type: character-fill
  text: 摄影师抓住了这个精彩的[瞬]间。
  distractors: [顺, 舜, 舞]
  translation: The photographer caught this wonderful moment.
  explanation: 瞬间 is the blink of an eye, so 瞬 has 目 on the left.

- id: shape-character
  type: character-fill
  text: 这部小说成功地[塑]造了一位英雄。
  distractors: [素, 速, 诉]
  translation: The novel successfully portrays a hero.
  explanation: 塑造 means to shape or portray. 塑 has 土 below and is also in 塑料.

- id: eliminated-from-contest
  type: character-fill
  text: 他在第一轮比赛中就被[淘]汰了。
  distractors: [掏, 逃, 陶]
  translation: He was eliminated in the first round.
  explanation: Both characters of 淘汰 have the water radical. 掏, with the hand radical, means to pull out.

- id: put-off-tasks
  type: character-fill
  text: 今天的事别[拖]延到明天。
  distractors: [托, 脱, 施]
  translation: Do not put off today's work until tomorrow.
  explanation: 拖延 means to delay; 拖 is to drag. 托 means to entrust.

- id: carry-luggage
  type: character-fill
  text: 乘客不得[携]带危险物品上车。
  distractors: [鞋, 协, 斜]
  translation: Passengers may not bring dangerous items aboard.
  explanation: 携带 xiédài means to carry. 携 has the hand radical; 鞋带 is a shoelace.

- id: novel-design
  type: character-fill
  text: 这款手表的设计十分新[颖]。
  distractors: [影, 颗, 领]
  translation: The design of this watch is very novel.
  explanation: 新颖 xīnyǐng means novel. 颖 has 禾 at the bottom left; 影 is a shadow.

- id: blood-circulation
  type: character-fill
  text: 适度运动能促进血液[循]环。
  distractors: [寻, 巡, 盾]
  translation: Moderate exercise improves circulation.
  explanation: 循环 means to circulate. 循 is 盾 with 彳; 寻 means to seek.

- id: protect-privacy
  type: character-fill
  text: 网站有责任保护用户的[隐]私。
  distractors: [引, 稳, 饮]
  translation: Websites have a duty to protect users' privacy.
  explanation: 隐私 means privacy; 隐 is to hide. The similar 稳 (steady) has 禾 on the left.

- id: keep-order
  type: character-fill
  text: 请大家排好队，遵守公共[秩]序。
  distractors: [制, 治, 铁]
  translation: Please line up and keep public order.
  explanation: 秩序 zhìxù means order. 秩 is 禾 plus 失.

- id: paste-link
  type: character-fill
  text: 把链接复制下来，再粘[贴]到浏览器里。
  distractors: [帖, 铁, 站]
  translation: Copy the link and paste it into the browser.
  explanation: 粘贴 means to paste. 贴 has 贝 on the left; 帖 has 巾.

- id: overcome-barrier
  type: character-fill
  text: 语言不再是他们交流的障[碍]。
  distractors: [爱, 得, 艾]
  translation: Language is no longer a barrier between them.
  explanation: 障碍 zhàng'ài is an obstacle. 碍 has the stone radical.

- id: brand-new-bike
  type: character-fill
  text: 他骑着一辆[崭]新的自行车。
  distractors: [展, 暂, 渐]
  translation: He is riding a brand-new bicycle.
  explanation: 崭新 means brand-new. 崭 has 山 on top; 暂 (temporary) has 日 below.

- id: supervise-quality
  type: character-fill
  text: 食品生产必须接受严格的监[督]。
  distractors: [都, 叔, 毒]
  translation: Food production must be strictly supervised.
  explanation: 监督 means to supervise. 督 has 目 (eye) below 叔.

- id: lonely-evening
  type: character-fill
  text: 一个人在国外生活，难免会感到[寂]寞。
  distractors: [寄, 既, 季]
  translation: Living abroad alone, you inevitably feel lonely at times.
  explanation: 寂寞 means lonely. 寂 has 叔 under the roof; 寄 (to mail) has 奇.
