pattern: A + 是 + B
title: Saying who or what with 是
unit: hello-and-thank-you
syllabusRows: [35, 46, 52]
words: [是]
explanation: "是 links two nouns: it says who someone is or what group something belongs to. The subject, a noun, pronoun or noun phrase, comes first, as in an English statement. 是 never changes its form, so it covers \"am\", \"is\" and \"are\". The negative is 不是."
examples:
  - zh: 我是安娜。
    en: I am Anna.
  - zh: 王老师是中国人。
    en: Ms. Wang is Chinese.
  - zh: 他不是我的老师。
    en: He is not my teacher.
mistake:
  wrong: 我没是老师。
  right: 我不是老师。
  note: 是 is negated with 不, not 没.
practice:
  - text: 你好！我____学生。
    translation: Hello! I am a student.
    answer: 是
    distractors: [很, 吗]
    explanation: 是 links 我 to the noun 学生.
  - text: 她____老师，她是医生。
    translation: She is not a teacher; she is a doctor.
    answer: 不是
    distractors: [没是, 是不]
    explanation: The negative of 是 is 不是, with 不 first.
