import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatRhymeDictionary } from '@couplet/domain';

import { listRhymeEntries } from './rhymeDictionary/listRhymeEntries';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/rhymeDictionary.yaml');
const HEADER = `# Built by scripts/buildRhymeDictionary.ts. Licences are in docs/writing-tools.md.
# CMUdict (c) 1993-2015 Carnegie Mellon University. SCOWL (c) 2000-2016 Kevin Atkinson.
`;

const entries = listRhymeEntries();
writeFileSync(OUTPUT_PATH, HEADER + formatRhymeDictionary(entries));
console.log(`Wrote ${entries.length} words to ${OUTPUT_PATH}`);
