- id: write-wipe-window
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman sponge window]
  requiredWords: [擦]
  modelAnswer: 妈妈把窗户擦得{de}干干净净的。
  translation: Mom wiped the window spotless.
  explanation: 把 + object + 擦得 + result says how well it was cleaned.

- id: write-piano
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [girl musical-keyboard musical-notes]
  requiredWords: [弹]
  modelAnswer: 这个女孩儿每天都要弹一个小时钢琴。
  translation: This girl plays the piano for an hour every day.
  explanation: 弹 is the verb for the piano. A length of time goes between 弹 and 钢琴.

- id: write-no-smoking
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [no-smoking hospital]
  requiredWords: [禁止]
  modelAnswer: 为了病人的健康，医院里禁止吸烟。
  translation: For the patients' health, smoking is prohibited in the hospital.
  explanation: Put the location first, then 禁止 + the action.

- id: write-toast
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man clinking-glasses woman]
  requiredWords: [干杯]
  modelAnswer: 来，让我们为{wèi}这次的成功干杯！
  translation: Come, let's drink to this success!
  explanation: 为 + the occasion goes before 干杯, which takes no object.

- id: write-queue
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [person-standing*3 bus-stop]
  requiredWords: [排队]
  modelAnswer: 车站有很多人正在排队等公交车。
  translation: Many people are lining up for the bus at the stop.
  explanation: "排队 comes first and its purpose second: 排队等车, 排队买票."

- id: write-sad
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [loudly-crying-face broken-heart]
  requiredWords: [伤心]
  modelAnswer: 听到这个坏消息，他伤心地{de}哭了。
  translation: He wept sadly at the bad news.
  explanation: Use 伤心地 before a verb, or 伤心得 before a result.

- id: write-print
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [laptop printer page-facing-up]
  requiredWords: [打印]
  modelAnswer: 请帮我把这份材料打印出来。
  translation: Please print out this document for me.
  explanation: With 把, the verb needs something after it, such as 出来 or 两份.

- id: write-scenery
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [snow-capped-mountain evergreen-tree camera]
  requiredWords: [景色]
  modelAnswer: 山上的景色太美了，我拍了很多照片。
  translation: The mountain scenery was so beautiful that I took lots of photos.
  explanation: 景色 is a noun. Say where it is with 的, and describe it with 美.

- id: write-cough
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [face-with-medical-mask dashing-away pill]
  requiredWords: [咳嗽]
  modelAnswer: 他咳嗽得{de}很厉害，大夫让他按时吃药。
  translation: He has a bad cough, and the doctor told him to take his medicine on time.
  explanation: 咳嗽得很厉害 is the usual way to say that a cough is bad.

- id: write-chef
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-cook shallow-pan-of-food]
  requiredWords: [厨师]
  modelAnswer: 这位厨师做的菜又香又好看。
  translation: This chef's dishes smell good and look good.
  explanation: Count 厨师 politely with 位; 厨师做的菜 makes a useful subject.
