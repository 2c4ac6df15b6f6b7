大雪: [dàxuě, heavy snow]
身上: [shēnshang, on one's person; on the body]
改成: [gǎichéng, to change into]
假话: [jiǎhuà, lie; falsehood]
