- id: fill-protect
  type: character-fill
  text: 我们每个人都应该[保]护环境。
  distractors: [宝, 饱, 报]
  translation: Every one of us should protect the environment.
  explanation: 保护 bǎohù means to protect; 保 has the person radical 亻. 饱 means full after eating.

- id: fill-graduate
  type: character-fill
  text: 哥哥大学[毕]业后当了律师。
  distractors: [必, 笔, 比]
  translation: My brother became a lawyer after graduating from college.
  explanation: 毕业 bìyè means to graduate. 必 sounds the same but means must.

- id: fill-salary
  type: character-fill
  text: 公司每个月十号发工[资]。
  distractors: [字, 自, 姿]
  translation: The company pays salaries on the tenth of each month.
  explanation: 工资 gōngzī is salary; 资 has 贝, the radical of money.

- id: fill-experience
  type: character-fill
  text: 这位教师的教学经[验]很丰富。
  distractors: [眼, 演, 脸]
  translation: This teacher has a wealth of teaching experience.
  explanation: 经验 jīngyàn is experience; 验 has 马 on the left, where 脸 has 月.

- id: fill-plan
  type: character-fill
  text: 你的暑假计[划]做好了吗？
  distractors: [画, 话, 化]
  translation: Have you made your plans for the summer vacation?
  explanation: 计划 jìhuà is a plan; 划 has the knife radical 刂. 画 means to draw.

- id: fill-contact
  type: character-fill
  text: 到了北京请马上跟我[联]系。
  distractors: [连, 脸, 练]
  translation: Please contact me as soon as you reach Beijing.
  explanation: 联系 liánxì means to contact; 联 has 耳 on the left. 连 sounds the same but means even.

- id: fill-success
  type: character-fill
  text: 经过多年努力，他终于成[功]了。
  distractors: [工, 公, 攻]
  translation: After years of effort he finally succeeded.
  explanation: 成功 chénggōng means to succeed; 功 is 工 plus 力, strength.

- id: fill-happiness
  type: character-fill
  text: 祝你们俩永远[幸]福！
  distractors: [辛, 姓, 性]
  translation: May the two of you always be happy!
  explanation: 幸福 xìngfú is happiness. 辛 xīn has one stroke fewer and belongs to 辛苦.

- id: fill-save
  type: character-fill
  text: 请大家[节]约用水，不要浪费。
  distractors: [结, 接, 街]
  translation: Please save water and don't waste it.
  explanation: 节约 jiéyuē means to save; it uses the 节 of 节日, not the 结 of 结果.

- id: fill-age
  type: character-fill
  text: 这项运动适合各个年[龄]的人。
  distractors: [零, 铃, 领]
  translation: This sport suits people of all ages.
  explanation: 年龄 niánlíng is age; 龄 has 齿, tooth, on the left. 零 means zero.

- id: fill-pressure
  type: character-fill
  text: 快考试了，她觉得[压]力很大。
  distractors: [鸭, 呀, 厌]
  translation: With exams coming, she feels under a lot of pressure.
  explanation: 压力 yālì is pressure. 压 has 土 and a dot inside, where 厌 has 犬.

- id: fill-discuss
  type: character-fill
  text: 这个问题我们明天再讨[论]。
  distractors: [轮, 伦, 认]
  translation: We'll discuss this question tomorrow.
  explanation: 讨论 tǎolùn means to discuss; both characters have the speech radical 讠.

- id: fill-quality
  type: character-fill
  text: 这个牌子的家具[质]量很好。
  distractors: [制, 至, 志]
  translation: This brand of furniture is of good quality.
  explanation: 质量 zhìliàng is quality; 质 has 贝 inside. 至 belongs to 至少.

- id: fill-address
  type: character-fill
  text: 请在这儿填写您的家庭地[址]。
  distractors: [止, 纸, 指]
  translation: Please fill in your home address here.
  explanation: 地址 dìzhǐ is an address; 址 is 止 with the earth radical 土.

- id: fill-transport
  type: character-fill
  text: 这里离地铁站很近，[交]通很方便。
  distractors: [教, 郊, 较]
  translation: It's close to the subway here, so getting around is easy.
  explanation: 交通 jiāotōng is transportation. 郊 adds 阝 and belongs to 郊区.

- id: fill-polite
  type: character-fill
  text: 见到老师要打招呼，这是一种礼[貌]。
  distractors: [帽, 冒, 毛]
  translation: Greeting your teacher is a matter of courtesy.
  explanation: 礼貌 lǐmào is courtesy. 帽 sounds the same but means hat.

- id: fill-temperature
  type: character-fill
  text: 明天的最高气[温]是三十五|度。
  distractors: [问, 闻, 湿]
  translation: Tomorrow's high will be thirty-five degrees.
  explanation: 气温 qìwēn is air temperature; 温 has 皿 at the bottom, unlike 湿.

- id: fill-punctual
  type: character-fill
  text: 飞机八点[准]时起飞。
  distractors: [谁, 难, 推]
  translation: The plane takes off at eight sharp.
  explanation: 准时 zhǔnshí means on time; 准 has the two dots 冫 on the left.

- id: fill-suggest
  type: character-fill
  text: 大夫[建]议我每天散步半个小时。
  distractors: [健, 件, 见]
  translation: The doctor suggests that I walk for half an hour a day.
  explanation: 建议 jiànyì means to suggest. 健, with 亻, belongs to 健康.

- id: fill-give-up
  type: character-fill
  text: 遇到困难不要随便放[弃]。
  distractors: [气, 汽, 器]
  translation: Don't give up lightly when you meet difficulties.
  explanation: 放弃 fàngqì means to give up. 气 sounds the same but means air.

- id: fill-celebrate
  type: character-fill
  text: 全家人一起[庆]祝奶奶的生日。
  distractors: [请, 情, 床]
  translation: The whole family celebrated Grandma's birthday together.
  explanation: 庆祝 qìngzhù means to celebrate; 庆 has 大 under 广, where 床 has 木.

- id: fill-free
  type: character-fill
  text: 六岁以下的儿童可以[免]费参观。
  distractors: [兔, 面, 晚]
  translation: Children under six can visit free of charge.
  explanation: 免费 miǎnfèi means free. 兔, with one more dot, means rabbit.

- id: fill-boring
  type: character-fill
  text: 这部电影太无[聊]了，我差点儿睡着{zháo}。
  distractors: [了, 料, 柳]
  translation: The film was so boring that I nearly fell asleep.
  explanation: 无聊 wúliáo means boring; it uses the 聊 of 聊天儿.

- id: fill-reason
  type: character-fill
  text: 你知道他迟到的[原]因吗？
  distractors: [园, 员, 元]
  translation: Do you know why he was late?
  explanation: 原因 yuányīn is a reason; it shares 原 with 原来.

- id: fill-magazine
  type: character-fill
  text: 她每个月都买这本[杂]志。
  distractors: [咱, 朵, 砸]
  translation: She buys this magazine every month.
  explanation: 杂志 zázhì is a magazine; 杂 has 九 on top, and also appears in 复杂.

- id: fill-confidence
  type: character-fill
  text: 我们对这场比赛很有[信]心。
  distractors: [新, 辛, 心]
  translation: We are very confident about this match.
  explanation: 信心 xìnxīn is confidence; it uses the 信 of 相信.

- id: fill-landlord-rent
  type: character-fill
  text: 这个房子每月的房[租]是三千元。
  distractors: [组, 祖, 粗]
  translation: The rent for this apartment is three thousand yuan a month.
  explanation: 房租 fángzū is rent; 租 has the grain radical 禾. 组, with 纟, means group.

- id: fill-mirror
  type: character-fill
  text: 出门前她照了照[镜]子。
  distractors: [境, 竟, 静]
  translation: She checked herself in the mirror before going out.
  explanation: 镜子 jìngzi is a mirror; 镜 has the metal radical 钅. 境 belongs to 环境.

- id: fill-audience
  type: character-fill
  text: 演出结束后，[观]众都站了起来。
  distractors: [关, 官, 现]
  translation: After the performance the audience all stood up.
  explanation: 观众 guānzhòng is an audience; 观 contains 见, to see.

- id: fill-continue
  type: character-fill
  text: 休息十分钟以后，我们[继]续开会。
  distractors: [记, 技, 既]
  translation: We'll continue the meeting after a ten-minute break.
  explanation: 继续 jìxù means to continue; both characters have the silk radical 纟.

- id: fill-respect
  type: character-fill
  text: 夫妻之间应该互相[尊]重。
  distractors: [遵, 酒, 尝]
  translation: Husband and wife should respect each other.
  explanation: 尊重 zūnzhòng means to respect. 遵 adds 辶 and means to obey.

- id: fill-relax
  type: character-fill
  text: 听音乐能让人放[松]下来。
  distractors: [送, 公, 私]
  translation: Listening to music helps people relax.
  explanation: 放松 fàngsōng means to relax; 松 is 木 plus 公.

- id: fill-answer
  type: character-fill
  text: 这道题的答[案]是什么？
  distractors: [按, 安, 暗]
  translation: What is the answer to this question?
  explanation: 答案 dá'àn is an answer; 案 has 木 under 安. 按, with 扌, means to press.

- id: fill-capital
  type: character-fill
  text: 北京是中国的[首]都。
  distractors: [手, 守, 收]
  translation: Beijing is the capital of China.
  explanation: 首都 shǒudū is a capital; 首 means head or first. 手 means hand.

- id: fill-skin
  type: character-fill
  text: 冬天风大，要注意保护皮[肤]。
  distractors: [夫, 服, 付]
  translation: It's windy in winter, so take care of your skin.
  explanation: 皮肤 pífū is skin; 肤 is 夫 with 月, the radical of body parts.

- id: fill-support
  type: character-fill
  text: 不管我做什么，父母都[支]持我。
  distractors: [只, 知, 之]
  translation: Whatever I do, my parents support me.
  explanation: 支持 zhīchí means to support; it shares 支 with 支付.

- id: fill-smooth
  type: character-fill
  text: 祝你这次出差一切[顺]利。
  distractors: [须, 顿, 训]
  translation: I hope that your business trip goes smoothly.
  explanation: 顺利 shùnlì means smoothly; 顺 has 川 on the left, where 须 has 彡.

- id: fill-socks
  type: character-fill
  text: 他穿了一双白色的[袜]子。
  distractors: [妹, 抹, 娃]
  translation: He is wearing a pair of white socks.
  explanation: 袜子 wàzi means socks; 袜 has the clothing radical 衤.

- id: fill-explain
  type: character-fill
  text: 请你给大家解[释]一下这个词的意思。
  distractors: [是, 试, 择]
  translation: Please explain the meaning of this word to everyone.
  explanation: 解释 jiěshì means to explain. 择 zé has the same right side but belongs to 选择.

- id: fill-competition
  type: character-fill
  text: 这个专业报名的人多，[竞]争压力很大。
  distractors: [竟, 境, 静]
  translation: Many people apply for this major, so competition is fierce.
  explanation: 竞争 jìngzhēng is competition. 竟, with one more stroke, belongs to 竟然.
