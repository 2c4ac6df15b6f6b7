- id: story-missed-train
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - person-in-bed zzz / alarm-clock
    - man-running luggage / taxi
    - high-speed-train dashing-away / crying-face
    - mobile-phone ticket / smiling-face-with-smiling-eyes
  minLength: 100
  modelAnswer: 小张订好了周六早上回老家的高铁票。可是前一天他熬夜看球，闹钟响了三遍都没听见。等他醒来，离|开车只剩四十分钟了。他连脸都没洗，拉起箱子就冲出|门，打车赶往车站。然而，他刚跑到站台，列车便开走了，他急得{de}差点儿哭出来。冷静下来以后，他用手机查了查，幸运的是，下一趟还有最后一张票。小张终于笑了，他决定以后出门|前再也不熬夜了。
  translation: Xiao Zhang had booked a high-speed train home for Saturday morning. But he stayed up watching a game and slept through three alarms. When he woke, there were only forty minutes left. Without washing his face, he grabbed his suitcase, dashed out and took a taxi. Just as he reached the platform, the train pulled away, and he nearly cried. Once he had calmed down, he checked his phone and luckily found one last ticket for the next train. He smiled at last and resolved never to stay up late before a trip again.
  explanation: Supply a cause for the first picture, keep the events in time order with 等, 刚……便 and 以后, and end with what the character learned.

- id: essay-phones-and-relationships
  type: W2
  task: Write an essay of at least 200 characters. Have phones brought people closer or pushed them apart? Give your view.
  topic: 手机让人与人之间的距离更近了，还是更远了？请谈谈你的看法。
  minLength: 200
  modelAnswer: |-
    在我看来，手机让远方的人变近了，却常常让身边的人变远了。
    我在国外留学，一年只能回一次家。有了手机，我随时都能和父母视频，跟他们分享每天的生活。哪怕隔着几千公里，我也不觉得自己是一个人。这在几十年前是无法想象的。
    然而，手机也带来了新的问题。上个月我和几个老同学聚会，大家好不容易见一次面，却都低着头看屏幕，一顿饭下来没说几句话。回家的路上，我觉得非常遗憾。
    其实，手机只是一种工具，距离是近还是远，关键在于我们怎么使用它。不能见面时，用它多联系；坐在一起时，就把它放下，好好珍惜眼前的人。
  translation: |-
    In my view, phones bring distant people closer but often push away those beside us.
    I study abroad and go home only once a year. With a phone I can video-call my parents any time and share my day. Even thousands of kilometers away, I do not feel alone. That was unimaginable a few decades ago.
    Yet phones bring new problems. Last month I met some old classmates. We so rarely meet, but everyone stared at a screen and hardly spoke all meal. I felt real regret on the way home.
    A phone is only a tool, and the distance depends on how we use it. When you cannot meet, use it to keep in touch; when you are together, put it down and value the people in front of you.
  explanation: A two-sided view works when each side has a concrete example. 然而 marks the turn, and the last paragraph draws practical advice from both.
