- id: ship-lock
  type: R2
  paragraphs:
    - 在河上修了大坝以后，两边的水面往往相差几十米。来往的船又不会爬楼梯，它们是怎么过去{1}的呢？
    - 办法是在旁边修一个巨大的“房间”，前后各有一道门。以从低处{chù}来的船为{wéi}例，它先要从下面那道门开进去。
    - 等船停稳，身后的门就关上了。这时，高处{chù}的水通过管道慢慢流进“房间”，船也就随着水面一起上升。
    - 当里面的水升到和高处{chù}的河面一样高时，前面那道门便会打开，船就可以继续前进了。
    - 往下走的船也是同样的道理，只是要把加水改成放水。整个过程中，把船抬起或放下的，其实都是水本身。
  translation: |-
    Once a dam is built on a river, the water on its two sides often differs by tens of meters. Ships can't climb stairs, so how do they get past?
    The answer is to build a huge "room" beside it, with a gate at each end. A ship coming from the low side, for example, first enters by the lower gate.
    When the ship has stopped, the gate behind it closes. Water from the high side flows slowly into the "room" through pipes, and the ship rises with it.
    When the water inside is level with the river above, the gate in front opens and the ship can go on.
    Ships going down work the same way, except that water is let out rather than in. Throughout, it is the water itself that raises or lowers the ship.
  explanation: 办法是 answers the opening question. The ship enters, rises and leaves in that order, and 也是同样的道理 extends the account to ships going down.

- id: cutting-onions
  type: R2
  paragraphs:
    - 切洋葱时，很多人都会忍不住流眼泪，有时甚至连眼睛都睁不开，只好停下来休息一会儿。
    - 这是因为洋葱被切开后，会产生一种特殊的物质。它很容易跑到空气中，一碰到眼睛就会造成刺激。
    - 受到这种刺激，大脑便立刻发出命令，让眼睛用泪水把它冲走。所以，流泪其实是身体在保护自己。
    - 既然知道了原因，就不难找到办法。最简单的是先把洋葱放进冰箱，因为温度一低，那种物质就跑得{de}慢了。
    - 要是来不及这样做，也可以在旁边开一台小电扇，把它吹向别处{chù}，同样能让眼睛舒服不少。
  translation: |-
    Many people cannot help crying when they cut onions, and sometimes have to stop because they cannot open their eyes.
    This is because a cut onion produces a special substance that escapes easily into the air and irritates the eyes on contact.
    At this irritation, the brain orders the eyes to wash it away with tears. Crying is the body protecting itself.
    Knowing the cause, we can find a remedy. The simplest is to chill the onion first, since the substance escapes more slowly when cold.
    If there is no time for that, a small fan blowing it away also makes the eyes much more comfortable.
  explanation: 这是因为 explains the tears, 这种刺激 picks up 刺激, 既然知道了原因 turns to remedies, and 来不及这样做 refers to chilling.

- id: village-homestay
  type: R2
  paragraphs:
    - 我的老家在一个偏远的山村。十年前，年轻人几乎都出去打工了，村里的老房子空{kōng}的空{kōng}，倒{dǎo}的倒{dǎo}。
    - 变化是从一位摄影师的到来开始的。他偶然路过，被这些老房子吸引住了，就拍了一组照片发到网上。
    - 没想到，照片很快传开了，一到周末就有城里人开车来玩儿。可是村里没地方住，他们只能当天就走。
    - 我叔叔从中看到了机会，第一个把自家的房子改成了小旅馆，结果不到一年就收回了成本。
    - 看他挣了钱，在外地打工的人也纷纷回来学着做。如今，村里已经有二十多家这样的旅馆，又热闹起来了。
  translation: |-
    My home is a remote mountain village. Ten years ago nearly all the young had left for work, and the old houses stood empty or had collapsed.
    Change began with a photographer. Passing by chance, he was taken with the old houses and posted a set of photos online.
    The photos spread quickly, and city people began driving out on weekends. But with nowhere to stay, they had to leave the same day.
    My uncle saw an opportunity in this and was the first to turn his house into an inn. He recovered his costs within a year.
    Seeing him make money, those working away came back to do the same. Now there are over twenty such inns and the village is lively again.
  explanation: 这些老房子 refers to the opening, 照片 links the photographer to the visitors, 从中看到了机会 refers to the lack of lodging, and 看他挣了钱 follows the uncle's success.

- id: interview-question
  type: R2
  paragraphs:
    - 上个月，我去一家公司面试。前面的问题我都回答得很顺利，心里觉得这份工作已经很有把握了。
    - 谁知快结束时，经理突然问到一种我从没用过{guo}的软件。我一下子紧张起来，不知道该不该说实话。
    - 犹豫了几秒钟，我还是承认自己不会，但表示愿意马上去学。他听了只是点点头，什么也没说。
    - 看到他这样的反应，我以为肯定没希望了，回家就开始找别的工作。没想到三天后，公司通知我去上班。
    - 报到那天，我忍不住问他为什么选我。他笑着说：“那个软件是我编出来的，只有你一个人说不会。”
  translation: |-
    Last month I had a job interview. The early questions went smoothly, and I felt sure of the job.
    But near the end the manager asked about software I had never used. I grew nervous, unsure whether to tell the truth.
    After a few seconds I admitted that I did not know it but said I would learn at once. He just nodded and said nothing.
    From that reaction I assumed I had no chance and began looking elsewhere. Three days later, to my surprise, I was told to start.
    On my first day I asked why he had chosen me. He smiled: "I made that software up. You were the only one who said you couldn't use it."
  explanation: 谁知 breaks the smooth start, 犹豫了几秒钟 resolves 该不该说实话, 这样的反应 refers to the nod, and 报到那天 follows the offer.
