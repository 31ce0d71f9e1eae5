export const products = {
  title: 'Produtos',
  overline: 'Catálogo',
  count_zero: 'Nenhum produto',
  count_one: '{{formattedCount}} produto',
  count_other: '{{formattedCount}} produtos',
  search: 'Produto, marca ou ingrediente',
  shortSearch: 'Buscar produtos',
  storeCount_one: 'em {{count}} loja',
  storeCount_other: 'compare em {{count}} lojas',
  spf: 'FPS',
  priceDrop: 'Baixou {{percent}}%',
  noOffer: 'Sem oferta no momento',
  analysisHint: 'Faça uma análise para filtrar também pelo seu tipo e tom de pele.',
  noResults: {
    title: 'Nada por *aqui*',
    message: 'Tente outra palavra ou use menos filtros.',
    action: 'Limpar busca e filtros',
  },
  emptyCatalog: {
    title: 'Catálogo *a caminho*',
    message: 'Os produtos aparecem aqui assim que forem cadastrados.',
    action: 'Atualizar',
  },
  filters: {
    title: 'Filtros',
    forMySkin: 'Para minha pele',
    clear: 'Limpar',
    show_zero: 'Nenhum produto',
    show_one: 'Ver {{formattedCount}} produto',
    show_other: 'Ver {{formattedCount}} produtos',
    showResults: 'Ver produtos',
    section: {
      sort: 'Ordenar',
      category: 'Categoria',
      brand: 'Marca',
      price: 'Preço',
      skinType: 'Tipo de pele',
    },
    sort: {
      relevance: 'Relevância',
      price_asc: 'Menor preço',
      price_desc: 'Maior preço',
    },
    price: {
      upTo: 'Até R$ {{max}}',
      between: 'R$ {{min}} a {{max}}',
      above: 'Acima de R$ {{min}}',
    },
  },
  detail: {
    spf: 'FPS {{spf}}',
    tinted: 'Com cor',
    allSkinTypes: 'Todos os tipos de pele',
    tone: 'Tom {{min}}',
    toneRange: 'Tons {{min}} a {{max}}',
    keyIngredients: 'Ingredientes principais',
    fullList: 'Composição completa',
    noIngredientList: 'A marca ainda não informou a lista completa.',
  },
  texture: {
    gel: 'Gel',
    gel_cream: 'Gel-creme',
    cream: 'Creme',
    lotion: 'Loção',
    fluid: 'Fluido',
    liquid: 'Líquido',
    foam: 'Espuma',
    oil: 'Óleo',
    balm: 'Bálsamo',
    stick: 'Bastão',
  },
  offers: {
    title: 'Onde comprar',
    lowest: 'Menor preço',
    stale: 'O preço pode ter mudado',
    checkedToday: 'Conferido hoje',
    checkedYesterday: 'Conferido ontem',
    checkedOn: 'Conferido em {{date}}',
    footnote: 'Preço da loja oficial, sem acréscimo. Frete não incluído.',
    none: 'Nenhuma loja oficial tem este produto agora. Volte em alguns dias.',
    retiredTitle: 'Fora do catálogo',
    retired: 'Este produto não é mais comparado nem sugerido pelo Viço.',
    openFailed: 'Não deu para abrir a loja. Tente de novo.',
  },
  fit: {
    title: {
      match: 'Combina com a sua pele',
      mismatch: 'Não é o ideal para você',
      overBudget: 'Acima do seu orçamento',
      unknown: 'Combina com você?',
    },
    unknown: 'Faça uma análise para saber se ele serve para a sua pele.',
    suitsSkinType: 'Indicado para {{skinType}}.',
    helpsWith: 'Ajuda com {{concerns}}.',
    freeOf: 'Livre de {{groups}}.',
    withinBudget: 'Cabe no seu orçamento.',
    mismatch: {
      skin_type: 'Não é indicado para {{skinType}}.',
      tone: 'Foi feito para outros tons de pele.',
      budget: 'O menor preço passa do limite do seu perfil.',
      no_ingredient_list:
        'Sem a lista completa, não dá para conferir os ingredientes que você deve evitar.',
    },
    conflict: {
      sensitivity: 'Contém {{group}} ({{ingredients}}), que você prefere evitar.',
      pregnancy: 'Contém {{group}} ({{ingredients}}): evite na gravidez e na amamentação.',
      age: 'Contém {{group}} ({{ingredients}}): não sugerimos antes dos 18 anos.',
      sensitive_skin: 'Contém {{group}} ({{ingredients}}), o que pode irritar a pele sensível.',
    },
  },
  active: {
    retinol: {
      name: 'retinol',
      benefit: 'Renova a pele e suaviza linhas de expressão. Use só à noite.',
    },
    salicylic_acid: {
      name: 'ácido salicílico',
      benefit: 'Esfolia, desobstrui os poros e ajuda com cravos e espinhas.',
    },
    glycolic_acid: {
      name: 'ácido glicólico',
      benefit: 'Esfolia a superfície e deixa o tom mais uniforme.',
    },
    mandelic_acid: {
      name: 'ácido mandélico',
      benefit: 'Esfolia de forma gradual e melhora a textura.',
    },
    azelaic_acid: {
      name: 'ácido azelaico',
      benefit: 'Ajuda com espinhas e suaviza a vermelhidão.',
    },
    vitamin_c: {
      name: 'vitamina C',
      benefit: 'Antioxidante que ilumina e suaviza manchas aparentes.',
    },
    niacinamide: {
      name: 'niacinamida',
      benefit: 'Equilibra a oleosidade, suaviza os poros e uniformiza o tom.',
    },
    tranexamic_acid: {
      name: 'ácido tranexâmico',
      benefit: 'Suaviza manchas aparentes sem esfoliar.',
    },
    kojic_acid: {
      name: 'ácido kójico',
      benefit: 'Ajuda a suavizar manchas aparentes.',
    },
    arbutin: {
      name: 'arbutina',
      benefit: 'Ajuda a deixar o tom mais uniforme.',
    },
    peptides: {
      name: 'peptídeos',
      benefit: 'Dão um aspecto mais firme e suavizam linhas.',
    },
    bakuchiol: {
      name: 'bakuchiol',
      benefit: 'Ativo vegetal suave que ajuda com linhas de expressão.',
    },
    caffeine: {
      name: 'cafeína',
      benefit: 'Suaviza olheiras e o inchaço ao redor dos olhos.',
    },
    centella: {
      name: 'centella asiática',
      benefit: 'Acalma a pele e suaviza a vermelhidão.',
    },
    ceramides: {
      name: 'ceramidas',
      benefit: 'Reforçam a barreira da pele e seguram a hidratação.',
    },
    hyaluronic_acid: {
      name: 'ácido hialurônico',
      benefit: 'Atrai água e deixa a pele hidratada e macia.',
    },
    panthenol: {
      name: 'pantenol',
      benefit: 'Hidrata, acalma e traz conforto.',
    },
    zinc_pca: {
      name: 'zinco PCA',
      benefit: 'Ajuda a controlar o brilho e a oleosidade.',
    },
    squalane: {
      name: 'esqualano',
      benefit: 'Óleo leve que amacia sem pesar.',
    },
    shea_butter: {
      name: 'manteiga de karité',
      benefit: 'Nutre e amacia a pele ressecada.',
    },
    aloe: {
      name: 'aloe vera',
      benefit: 'Refresca e acalma a pele.',
    },
    allantoin: {
      name: 'alantoína',
      benefit: 'Acalma e deixa a pele mais macia.',
    },
    zinc_oxide: {
      name: 'óxido de zinco',
      benefit: 'Filtro mineral contra raios UVA e UVB.',
    },
    iron_oxides: {
      name: 'óxidos de ferro',
      benefit: 'Dão cor e ajudam a proteger da luz visível.',
    },
    vitamin_e: {
      name: 'vitamina E',
      benefit: 'Antioxidante que protege e amacia.',
    },
    lactic_acid: {
      name: 'ácido lático',
      benefit: 'Esfolia com suavidade enquanto hidrata.',
    },
    glycerin: {
      name: 'glicerina',
      benefit: 'Retém água na pele e evita o ressecamento.',
    },
  },
  errors: { favorite_limit_reached: 'Você já tem 200 favoritos. Remova algum para salvar este.' },
} as const;
