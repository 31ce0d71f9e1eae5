export const skinQuestions = {
  skip: 'Não sei dizer',
  skipAll: 'Pular',
  skipAllLabel: 'Pular as perguntas',
  saving: 'Salvando',
  erase: 'Apagar o que respondi',
  tone: {
    title: 'Qual é o seu *tom* de pele?',
    description: 'A luz muda a cor na foto. Escolha pela cor e por como você reage ao sol.',
    options: {
      tone1: { title: 'Muito clara', description: 'Sempre queima, nunca bronzeia' },
      tone2: { title: 'Clara', description: 'Queima fácil, bronzeia pouco' },
      tone3: { title: 'Morena clara', description: 'Às vezes queima, mas bronzeia' },
      tone4: { title: 'Morena', description: 'Queima pouco, bronzeia fácil' },
      tone5: { title: 'Negra ou morena escura', description: 'Raramente queima' },
      tone6: { title: 'Negra retinta', description: 'Quase nunca queima' },
    },
  },
  afterWashing: {
    title: 'Como fica o rosto depois de *lavar*?',
    description: 'Uns 30 minutos depois, sem passar nada.',
    options: {
      tight: { title: 'Repuxando', description: 'Pede um hidratante' },
      comfortable: { title: 'Confortável', description: 'Nem repuxa nem brilha' },
      oily: { title: 'Já brilhando', description: 'A oleosidade volta logo' },
    },
  },
  midday: {
    title: 'E no *meio* do dia?',
    description: 'Pense em um dia comum, sem exercício.',
    options: {
      dry: { title: 'Seco ou áspero', description: 'Às vezes descama' },
      comfortable: { title: 'Continua igual', description: 'Sem brilho e sem repuxar' },
      t_zone_shine: { title: 'Brilha na testa e no nariz', description: 'As bochechas, não' },
      full_shine: { title: 'Brilha no rosto todo', description: 'Até nas bochechas' },
    },
  },
  stinging: {
    title: 'Produtos costumam *arder*?',
    description: 'Ou deixar a pele coçando ou irritada.',
    options: {
      rarely: { title: 'Quase nunca', description: 'Uso de tudo sem problema' },
      sometimes: { title: 'De vez em quando', description: 'Só com produtos mais fortes' },
      often: { title: 'Com frequência', description: 'Até com produtos comuns' },
    },
  },
  review: {
    title: 'Sua pele continua *assim*?',
    description: 'Ela muda com a estação. Por isso perguntamos de novo a cada oito semanas.',
    keep: 'Continua assim',
    answer: 'Responder de novo',
  },
  prompt: {
    title: 'Confirme seu tipo e seu tom',
    message: 'Quatro perguntas rápidas acertam mais que uma foto.',
  },
} as const;
