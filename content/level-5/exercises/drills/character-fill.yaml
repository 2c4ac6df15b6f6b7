- id: fill-comfort-friend
  type: character-fill
  text: 朋友失恋了，我不知道该怎么安[慰]她。
  distractors: [胃, 喂, 卫]
  translation: My friend has had a breakup, and I do not know how to comfort her.
  explanation: 安慰 ānwèi means to comfort. 慰 has 心 at the bottom.

- id: fill-avoid-mistakes
  type: character-fill
  text: 多检查几遍可以[避]免出错。
  distractors: [必, 闭, 毕]
  translation: Checking several times helps avoid mistakes.
  explanation: 避免 bìmiǎn means to avoid. 避 has the movement radical 辶.

- id: fill-broken-glass
  type: character-fill
  text: 球把窗户上的[玻]璃打碎了。
  distractors: [播, 拨, 波]
  translation: The ball smashed the window glass.
  explanation: 玻璃 bōli is glass. Both characters have 王 on the left.

- id: fill-thorough-cleaning
  type: character-fill
  text: 春节前，我们把房间[彻]底打扫了一遍。
  distractors: [车, 切, 测]
  translation: Before Spring Festival we cleaned the room thoroughly.
  explanation: 彻底 chèdǐ means thoroughly. 彻 is 彳 plus 切.

- id: fill-keep-silent
  type: character-fill
  text: 大家都在发言，只有他保持沉[默]。
  distractors: [陌, 末, 漠]
  translation: Everyone was speaking, and only he kept silent.
  explanation: 沉默 chénmò means silent. 默 is 黑 plus 犬.

- id: fill-resign-job
  type: character-fill
  text: 她打算[辞]职去创业。
  distractors: [词, 磁, 此]
  translation: She plans to resign and start a business.
  explanation: 辞职 cízhí means to resign. 辞 is 舌 plus 辛; 词 means word.

- id: fill-promote-development
  type: character-fill
  text: 旅游业[促]进了当地经济的发展。
  distractors: [醋, 足, 捉]
  translation: Tourism has boosted the local economy.
  explanation: 促进 cùjìn means to promote. 促 is 亻 plus 足.

- id: fill-parking-penalty
  type: character-fill
  text: 在这里停车会被[罚]款。
  distractors: [乏, 法, 发]
  translation: You will be fined for parking here.
  explanation: 罚款 fákuǎn means to fine. 乏, also fá, means to lack.

- id: fill-prosperous-market
  type: character-fill
  text: 这个地区的商业十分[繁]荣。
  distractors: [烦, 凡, 翻]
  translation: Commerce is thriving in this area.
  explanation: 繁荣 fánróng means prosperous. 烦, also fán, means annoyed.

- id: fill-communicate-parents
  type: character-fill
  text: 有问题要及时和父母[沟]通。
  distractors: [构, 购, 够]
  translation: Talk to your parents promptly if there is a problem.
  explanation: 沟通 gōutōng means to communicate. 沟 has 氵; 构 and 购 are read gòu.

- id: fill-win-championship
  type: character-fill
  text: 他们队获得了这次比赛的[冠]军。
  distractors: [惯, 观, 官]
  translation: Their team won the championship.
  explanation: 冠军 guànjūn is the champion. 惯, also guàn, belongs to 习惯.

- id: fill-recover-health
  type: character-fill
  text: 手术后，他[恢]复得很快。
  distractors: [灰, 挥, 辉]
  translation: He recovered quickly after the operation.
  explanation: 恢复 huīfù means to recover. 恢 is 忄 plus 灰.

- id: fill-relieve-stress
  type: character-fill
  text: 听音乐可以[缓]解压力。
  distractors: [暖, 换, 环]
  translation: Listening to music can relieve stress.
  explanation: 缓解 huǎnjiě means to relieve. 缓 has 纟; 暖 with 日 is nuǎn.

- id: fill-ancient-building
  type: character-fill
  text: 这座古老的建[筑]已经有五百年了。
  distractors: [住, 注, 祝]
  translation: This ancient building is five hundred years old.
  explanation: 建筑 jiànzhù is a building. 筑 has the bamboo radical on top.

- id: fill-cautious-investing
  type: character-fill
  text: 签合同时一定要[谨]慎。
  distractors: [紧, 仅, 尽]
  translation: Be cautious when signing a contract.
  explanation: 谨慎 jǐnshèn means cautious. 谨 has the speech radical 讠.

- id: fill-donate-books
  type: character-fill
  text: 他把旧书都[捐]给了山区的学校。
  distractors: [卷, 圈, 损]
  translation: He donated all his old books to a mountain school.
  explanation: 捐 juān means to donate. The similar 损 is sǔn, to damage.

- id: fill-expand-factory
  type: character-fill
  text: 工厂计划[扩]大生产规模。
  distractors: [阔, 括, 广]
  translation: The factory plans to expand production.
  explanation: 扩大 kuòdà means to expand. 扩 is 扌 plus 广.

- id: fill-waste-no-grain
  type: character-fill
  text: 农民种{zhòng}[粮]食很辛苦。
  distractors: [良, 凉, 量]
  translation: Growing grain is hard work for farmers.
  explanation: 粮食 liángshi is grain. 粮 is the rice radical 米 plus 良.

- id: fill-leaking-pipe
  type: character-fill
  text: 厨房的水管[漏]水了。
  distractors: [楼, 露, 陋]
  translation: The kitchen pipe is leaking.
  explanation: 漏 lòu means to leak. It has 氵 beside 雨 under a roof.

- id: fill-resolve-conflict
  type: character-fill
  text: 他们俩之间有点儿[矛]盾。
  distractors: [毛, 予, 茅]
  translation: There is some friction between the two of them.
  explanation: 矛盾 máodùn is conflict. 矛 has one more stroke than 予.

- id: fill-describe-appearance
  type: character-fill
  text: 请[描]述一下那个人的样子。
  distractors: [苗, 猫, 瞄]
  translation: Please describe what that person looked like.
  explanation: 描述 miáoshù means to describe. 描 is 扌 plus 苗.

- id: fill-blurry-photo
  type: character-fill
  text: 这张照片太模[糊]了，看不清楚。
  distractors: [湖, 壶, 蝴]
  translation: This photo is too blurry to make out.
  explanation: 模糊 móhu means blurry. 糊 has 米 on the left; 湖 with 氵 is a lake.

- id: fill-cultivate-interest
  type: character-fill
  text: 父母应该从小[培]养孩子的阅读习惯。
  distractors: [陪, 赔, 倍]
  translation: Parents should foster a reading habit from an early age.
  explanation: 培养 péiyǎng means to foster. 培 has 土; 陪 means to accompany.

- id: fill-keep-balance
  type: character-fill
  text: 骑自行车要保持平[衡]。
  distractors: [横, 恒, 街]
  translation: You need to keep your balance on a bicycle.
  explanation: 平衡 pínghéng is balance. 衡 is built inside 行, like 街.

- id: fill-diligent-student
  type: character-fill
  text: 她是班里最[勤]奋的学生。
  distractors: [琴, 亲, 禁]
  translation: She is the most diligent student in the class.
  explanation: 勤奋 qínfèn means diligent. 勤 has 力, strength, on the right.

- id: fill-future-trend
  type: character-fill
  text: 网上购物已经成为一种[趋]势。
  distractors: [区, 取, 超]
  translation: Online shopping has become a trend.
  explanation: 趋势 qūshì is a trend. 趋 has 走, like 超, which is read chāo.

- id: fill-delete-files
  type: character-fill
  text: 没用的文件可以[删]除。
  distractors: [山, 扇, 册]
  translation: Unneeded files can be deleted.
  explanation: 删除 shānchú means to delete. 删 is 册 plus the knife radical 刂.

- id: fill-good-at-painting
  type: character-fill
  text: 他最[擅]长画山水。
  distractors: [善, 扇, 赠]
  translation: He is best at painting landscapes.
  explanation: 擅长 shàncháng means to be good at. 善, also shàn, belongs to 善于.

- id: fill-eat-vegetables
  type: character-fill
  text: 多吃[蔬]菜对身体有好处。
  distractors: [输, 叔, 舒]
  translation: Eating more vegetables is good for you.
  explanation: 蔬菜 shūcài means vegetables. Both characters have 艹.

- id: fill-shorten-journey
  type: character-fill
  text: 高铁[缩]短了两地{dì}之间的距离。
  distractors: [宿, 所, 锁]
  translation: High-speed rail has shortened the distance between the two places.
  explanation: 缩短 suōduǎn means to shorten. 缩 is 纟 plus 宿.

- id: fill-advocate-saving
  type: character-fill
  text: 学校提[倡]节约用水。
  distractors: [唱, 昌, 畅]
  translation: The school encourages saving water.
  explanation: 提倡 tíchàng means to advocate. 倡 has 亻; 唱 with 口 is to sing.

- id: fill-stable-income
  type: character-fill
  text: 他想找一份收入[稳]定的工作。
  distractors: [吻, 温, 隐]
  translation: He wants a job with a steady income.
  explanation: 稳定 wěndìng means stable. 稳 is 禾 plus 急.

- id: fill-admire-view
  type: character-fill
  text: 我们坐在湖边[欣]赏风景。
  distractors: [新, 心, 辛]
  translation: We sat by the lake enjoying the view.
  explanation: 欣赏 xīnshǎng means to enjoy or admire. 欣 is 斤 plus 欠.

- id: fill-rapid-growth
  type: character-fill
  text: 这几年公司发展得{de}非常[迅]速。
  distractors: [训, 讯, 寻]
  translation: The company has grown very rapidly in recent years.
  explanation: 迅速 xùnsù means rapid. Both characters have 辶; 讯 with 讠 is news.

- id: fill-pay-deposit
  type: character-fill
  text: 租房子要先交一个月的[押]金。
  distractors: [压, 鸭, 呀]
  translation: You must pay a month's deposit to rent.
  explanation: 押金 yājīn is a deposit. 押 is 扌 plus 甲; 压 means to press.

- id: fill-great-regret
  type: character-fill
  text: 没能参加你的婚礼，真是太遗[憾]了。
  distractors: [汗, 感, 汉]
  translation: I am so sorry that I could not attend your wedding.
  explanation: 遗憾 yíhàn means regret. 憾 is 忄 plus 感.

- id: fill-hesitate-no-more
  type: character-fill
  text: 别再犹[豫]了，快做决定吧。
  distractors: [预, 遇, 育]
  translation: Stop hesitating and decide.
  explanation: 犹豫 yóuyù means to hesitate. 豫 has 象 on the right; 预 has 页.

- id: fill-cherish-time
  type: character-fill
  text: 我们要[珍]惜在一起的时间。
  distractors: [真, 针, 诊]
  translation: We should cherish our time together.
  explanation: 珍惜 zhēnxī means to cherish. 珍 has the jade radical 王.

- id: fill-obey-rules
  type: character-fill
  text: 每个人都要[遵]守交通规则。
  distractors: [尊, 准, 蹲]
  translation: Everyone must obey traffic rules.
  explanation: 遵守 zūnshǒu means to obey. 遵 adds 辶 to 尊, to respect.

- id: fill-ask-lawyer
  type: character-fill
  text: 这个问题你最好[咨]询一下律师。
  distractors: [资, 姿, 次]
  translation: You had better consult a lawyer about this.
  explanation: 咨询 zīxún means to consult. 咨 has 口 below; 资 has 贝.
