- id: write-injection
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman-health-worker syringe crying-face]
  requiredWords: [打针]
  modelAnswer: 这个孩子一看见护士要打针就哭了。
  translation: The child cried as soon as he saw that the nurse was going to give him a shot.
  explanation: 打针 works for giving and for getting a shot. 一……就…… links the two events.

- id: write-trash
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [person-standing banana wastebasket]
  requiredWords: [扔]
  modelAnswer: 请把吃剩的东西扔到垃圾桶里。
  translation: Please throw leftover food in the trash can.
  explanation: Use 把 + object + 扔到 + location to say where something ends up.

- id: write-discount
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [shopping-bags dress / =-50%]
  requiredWords: [打折]
  modelAnswer: 这条裙子正在打折，比平时便宜一半。
  translation: This dress is on sale at half the usual price.
  explanation: 打折 takes no object; make the goods or the store the subject.

- id: write-sleepy
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [yawning-face laptop crescent-moon]
  requiredWords: [困]
  modelAnswer: 他工作到很晚，困得{de}都快睡着{zháo}了。
  translation: He worked so late that he was nearly falling asleep.
  explanation: 困 is an adjective. 困得 + a result shows how sleepy he is.

- id: write-table-tennis
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [boy ping-pong girl]
  requiredWords: [乒乓球]
  modelAnswer: 他们俩每天放学后都打一会儿乒乓球。
  translation: The two of them play table tennis for a while after school every day.
  explanation: The verb is 打, and a length of time goes between 打 and 乒乓球.

- id: essay-online-shopping
  type: W2
  task: Do you prefer shopping online or in stores? Give your reasons. Write at least 80 characters.
  topic: 你更喜欢在网上购物，还是去商店买东西？为什么？
  minLength: 80
  modelAnswer: 我更喜欢在网上购物。首先，网购很方便，不用出门就能买到各地的商品，可以节约不少时间。其次，网上的选择多，比较价格也很容易。当然，网购也有缺点，有时候收到的东西和图片不一样。所以买鞋的时候，我还是会去商店试一试。
  translation: "I prefer shopping online. First, it is convenient: I can buy goods from all over without going out, which saves a lot of time. Second, there is more choice online, and comparing prices is easy. Of course it has drawbacks too; sometimes what arrives does not match the picture. So for shoes I still go to a store to try them on."
  explanation: State your choice first, order the reasons with 首先 and 其次, and add one drawback with 当然.
