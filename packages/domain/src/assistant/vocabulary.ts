import { listFoldedWords } from './words';

/** Tests the folded words of a line, joined by spaces. */
export type Vocabulary = RegExp;

const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;

/**
 * Terms are separated by spaces. `-` joins the words of a phrase, and a leading or trailing `*`
 * allows any prefix or suffix.
 */
function buildAlternatives(termLists: string[]): string {
  const terms = termLists.flatMap((termList) => termList.split(' '));
  const patterns = terms.map((term) => {
    const isUnspaced = UNSPACED_SCRIPT.test(term);
    const start = isUnspaced || term.startsWith('*') ? '' : '(?<![^ ])';
    const end = isUnspaced || term.endsWith('*') ? '' : '(?![^ ])';
    return start + listFoldedWords(term).join(' ') + end;
  });
  return `(?:${patterns.join('|')})`;
}

function defineVocabulary(...termLists: string[]): Vocabulary {
  return new RegExp(buildAlternatives(termLists));
}

function defineOpeningVocabulary(...termLists: string[]): Vocabulary {
  const connective = '(?:(?:now|then|next|first|finally|and|or|just|also|don t) )?';
  return new RegExp(`^${connective}${buildAlternatives(termLists)}`);
}

/** Terms of songwriting, which coaching uses and lyrics seldom do. */
export const CRAFT_TERMS = defineVocabulary(
  'verse* chorus* prechorus hook lyric* narrat* listener* draft* stanza* syllab* rhym* metaphor*',
  'imagery perspective point-of-view bpm chord* instrumental vocal* phrasing cliche*',
  'adjective* verb verbs noun* sentence* exercise* freewrit* songwrit* co-writer* outro intro',
  'first-person second-person third-person past-tense present-tense sensory specific* genre',
  'this-song your-song this-line your-line that-line which-line opening-line first-line',
  'verso* estrofa* estribillo* coro rima* oyente* borrador ejercicio* estrofe* refrão ouvinte*',
  'couplet* refrain* rime* auditeur* auditrice* brouillon exercice* strophe* *zeile* reim*',
  'erzähler* zuhörer* übung* strofa ritornello ascoltator* esercizio',
  'куплет* припев* рифм* слушател* рассказчик* строчк* 歌詞 歌词 サビ メロ 語り手 主人公 聴き手',
  '副歌 主歌 听众 聽眾 叙述者 押韵 가사* 후렴* 화자* 청자* 벌스* *لازمة *مقطع *مستمع* *راوي *قافية'
);

/** Words that are usual in coaching and that lyrics use too. */
export const DISCUSSION_TERMS = defineVocabulary(
  'song* line lines word words story bridge melod* rhythm* title detail* image* scene* idea*',
  'character* emotion* feeling* mood tone theme* section* phrase* object* version* writ* singer*',
  'person happen* which minute* option* ending opening setting tempo contrast tension audience',
  'canción letra* historia detalle* imagen* escena* personaje* frase* palabra* emoción',
  'canção música detalhe* imagem cena personagem palavra* chanson* histoire personnage* mot mots',
  'lied* geschichte bild* szene* figur gefühl* wort wörter satz sätze canzone dettagli* parol*',
  'escrib* escrev* écri* schreib* ayud* ajud* aider helf*',
  'песн* истори* образ* детал* геро* 曲 歌 場面 言葉 细节 画面 故事 노래* 장면* 문장* *أغنية *قصة'
);

/** Phrases of a conversation with the writer, including polite Japanese and Korean endings. */
export const CONVERSATION_PHRASES = defineVocabulary(
  'tell-me give-me show-me help-me walk-me-through want-me-to like-me-to let-me-know',
  'i-hear-you i-get-it i-understand i-m-curious i-d-suggest i-d-start i-d-love i-like i-love-how',
  'i-love-that i-love-the i-notice* i-m-sorry i-can-help i-m-here-to can-t-write won-t-write',
  'don-t-write let-s we-can we-ll-find shall-we sounds-like makes-sense no-rush no-problem normal',
  'i-can-t-do i-think-you i-wonder-if not-a-big-deal nice ok question* pregunta* pergunta* frage*',
  'good-question good-start great stuck that-s-okay that-s-fine for-example what-do-you-think',
  'ます です ください ましょう 请 請 试着 試著 *세요 *나요 *까요 *가요 *니다'
);

/** Verbs that open the step of an exercise. */
export const INSTRUCTION_OPENINGS = defineOpeningVocabulary(
  'write rewrite list jot note notice read reread describe underline circle highlight mark pick',
  'choose select record hum clap tap loop swap replace delete edit revise compare identify name',
  'imagine picture think consider focus try start begin use add avoid ask listen cross-out count',
  'brainstorm summarize summarise decide repeat review check explore recall make set',
  'take put grab go play say talk stand sit close open look find keep sing give step spend cut',
  'move change switch skip remember tell',
  'escribe escreva anota anote lee leia elige escolha describe descreva piensa pense imagina',
  'imagine subraya sublinhe graba grave prueba intenta tente haz faça tacha risque',
  'écris écrivez notez lis lisez relis choisis choisissez décris décrivez pensez souligne essaie',
  'essayez enregistre schreib* notier* lies wähl* beschreib* denk* unterstreich* versuch* streich*',
  'scrivi leggi scegli descrivi pensa immagina prova sottolinea elenca',
  'напиши* запиши* прочитай* выбери* опиши* подумай* представь* попробуй* اكتب* اقرأ* اختر صف جرب*'
);

/** Words with which a line announces an exercise or a list of considerations. */
export const EXERCISE_ANNOUNCEMENTS = defineVocabulary(
  'exercise* step steps ask question* prompt* think consider* things angles ways',
  'ejercicio* exercício* exercice* übung* esercizio pregunta* pergunta* frage* domande pistes'
);

/** A narrator speaks of themselves, whereas a coach speaks of the writer. */
export const FIRST_PERSON_WORDS = defineVocabulary(
  'i me my mine myself yo mi mis conmigo eu meu meus minha* mim comigo je j moi mon ma',
  'mes ich mich mir mein* io mio mia miei я мне меня мной мой моя моё мои мою',
  '僕 私 俺 あたし 我 나 난 날 내 내가 내게 나를 나는 나의 أنا قلبي मैं मुझे मेरा मेरी मेरे'
);

export const FIRST_PERSON_PLURAL_WORDS = defineVocabulary('we our us nous wir мы 우리*');

/** Words that open a topic in a list, as in "the time of day". */
export const TOPIC_OPENINGS = defineOpeningVocabulary(
  'the a an one your something someone what who where when why how whether el la los las lo un',
  'una tu o os um uma le les l une ton ta ce der die das ein eine dein* was il'
);

export const VOCATIVES = defineVocabulary(
  'oh ooh whoa baby babe darling darlin honey lover mama lord sweetheart ay cariño querida chérie',
  'liebling 君 그대* يا'
);

/** The stock images of songs. */
export const LYRIC_IMAGERY = defineVocabulary(
  'heart* soul moon* star stars sky sun rain snow wind storm thunder fire flame* smoke river sea',
  'ocean tide night tonight dawn dark light tears cry kiss* dream* ghost* shadow* bones heaven',
  'winter* summer*',
  'corazón luna noche coração lua noite cœur lune nuit herz mond nacht cuore notte сердце ночь'
);
