import type { Exercise } from '@/domain/content/exercise';

/** A kind of exam part, with what the learner is told about it. */
export type PartType = { interaction: Exercise['interaction']; title: string; task: string; tip: string };

export const PART_TYPES = {
  pictureChoice: {
    interaction: 'choice',
    title: 'Pick the picture',
    task: 'Listen, then choose the picture',
    tip: 'Name each picture in Chinese before the audio starts.',
  },
  spokenReply: {
    interaction: 'choice',
    title: 'Pick the reply',
    task: 'Listen, then choose the reply',
    tip: 'Catch the question word: 谁, 哪儿, 几 and 什么 each need a different answer.',
  },
  dialoguePictures: {
    interaction: 'matching',
    title: 'Dialogues and pictures',
    task: 'Listen, then match each dialogue to a picture',
    tip: 'One noun or verb usually decides it. Match the clear ones first.',
  },
  spokenSentence: {
    interaction: 'choice',
    title: 'Sentence and question',
    task: 'Listen, then answer the question',
    tip: 'Read the options first: they show whether to listen for a time, a place or a person.',
  },
  dialogue: {
    interaction: 'choice',
    title: 'Dialogues',
    task: 'Listen to the dialogue, then answer',
    tip: 'Keep track of who says what. The question often asks about only 男的 or 女的.',
  },
  monologue: {
    interaction: 'choice',
    title: 'Short talks',
    task: 'Listen to the speaker, then answer',
    tip: 'The point often follows 但是, 其实 or 所以.',
  },
  spokenPassage: {
    interaction: 'choice',
    title: 'Spoken passages',
    task: 'Listen to the passage, then answer',
    tip: 'Questions tend to follow the order of the passage, so follow the options as you listen.',
  },
  trueStatement: {
    interaction: 'choice',
    title: 'True statement',
    task: 'Listen, then choose the statement that agrees',
    tip: 'Expect a paraphrase. Be wary of options with 都, 只 or 一定.',
  },
  interview: {
    interaction: 'choice',
    title: 'Interviews',
    task: 'Listen to the interview, then answer',
    tip: "Each of the host's questions opens a topic, and the guest's first sentence often sums it up.",
  },
  sentencePictures: {
    interaction: 'matching',
    title: 'Sentences and pictures',
    task: 'Match each sentence to a picture',
    tip: 'Find the word that can be drawn: a thing, a place or an action.',
  },
  writtenReply: {
    interaction: 'matching',
    title: 'Match the reply',
    task: 'Match each sentence to its reply',
    tip: 'Look at the question word, then find the reply that fills its place.',
  },
  sentencePairs: {
    interaction: 'matching',
    title: 'Sentence pairs',
    task: 'Match the sentences that belong together',
    tip: 'Follow the links: 他, 它, 那儿 and 这个 point to something in the other sentence.',
  },
  wordBank: {
    interaction: 'matching',
    title: 'Fill in the blank',
    task: 'Choose the word for each blank',
    tip: 'Decide whether the blank needs a noun, a verb or an adjective before you look at the words.',
  },
  shortText: {
    interaction: 'choice',
    title: 'Short texts',
    task: 'Read, then answer',
    tip: 'Read the question first, then find the words that answer it.',
  },
  longText: {
    interaction: 'choice',
    title: 'Long passages',
    task: 'Read the passage, then answer',
    tip: 'Find the paragraph for each question. The right option usually says it in other words.',
  },
  clauseInsertion: {
    interaction: 'matching',
    title: 'Insert the clauses',
    task: 'Choose the clause for each blank',
    tip: 'Read both sides of the blank, and check the subject and paired words such as 不仅…还.',
  },
  cloze: {
    interaction: 'choice',
    title: 'Passage blanks',
    task: 'Choose what fits each blank',
    tip: 'When options are close in meaning, the words next to the blank decide.',
  },
  paragraphOrder: {
    interaction: 'paragraph-order',
    title: 'Order the paragraphs',
    task: 'Put the paragraphs in order',
    tip: 'The opening paragraph refers to nothing earlier. Then follow pronouns and time words.',
  },
  missingComponent: {
    interaction: 'matching',
    title: 'Missing component',
    task: 'Choose the missing part of each character',
    tip: 'The missing part often shows the meaning: 氵 for water, 讠 for speech, 饣 for food.',
  },
  missingCharacter: {
    interaction: 'character',
    title: 'Write the character',
    task: 'Write the missing character',
    tip: 'Many characters share a sound, so work out the whole word first.',
  },
  pictureSentence: {
    interaction: 'composition',
    title: 'Picture sentence',
    task: 'Write a sentence about the picture, using the word',
    tip: 'Say who does what, and add when or where. A plain, correct sentence scores best.',
  },
  shortEssay: {
    interaction: 'composition',
    title: 'Short text',
    task: 'Write a short text on the topic',
    tip: 'Answer in the first sentence, give two reasons or an example, then close.',
  },
  pictureStory: {
    interaction: 'composition',
    title: 'Picture story',
    task: 'Write the story that the pictures tell',
    tip: 'Give each picture a sentence or two, linked by 一天, 后来 and 最后.',
  },
  essay: {
    interaction: 'composition',
    title: 'Essay',
    task: 'Write an essay on the topic',
    tip: 'State your view, support it with examples, and leave time to check your characters.',
  },
  practicalText: {
    interaction: 'composition',
    title: 'Practical writing',
    task: 'Write a text that covers every point',
    tip: 'Give each listed point its own sentence, and match the tone to the reader.',
  },
} satisfies Record<string, PartType>;
