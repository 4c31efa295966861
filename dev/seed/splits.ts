import {
  createAgreedSplit,
  proposeSplitAs,
  approveSplitAs,
  storeCreditDetails,
} from '../backend';
import type { SeedData } from './seedData';

/** Salt and Neon is agreed. Porch Light has a counter-proposal that waits only for Tess. */
export async function seedSplits({ writers, songs }: SeedData): Promise<void> {
  const { tess, idris, lucia } = writers;
  await storeCreditDetails(tess, {
    proName: 'BMI',
    ipiNumber: '00000000199',
    publisher: 'Self-published',
  });
  await storeCreditDetails(idris, {
    proName: 'PRS',
    ipiNumber: '00000000297',
    publisher: 'Low Tide Songs',
  });
  await createAgreedSplit(songs.saltAndNeon, {
    shares: { [idris.id]: 6000, [tess.id]: 4000 },
  });

  const firstProposal = await proposeSplitAs(tess, songs.porchLight, {
    shares: { [tess.id]: 4500, [idris.id]: 3000, [lucia.id]: 2500 },
  });
  const counterProposal = await proposeSplitAs(idris, songs.porchLight, {
    baseProposalId: firstProposal.id,
    shares: { [tess.id]: 4000, [idris.id]: 3500, [lucia.id]: 2500 },
    note: 'The chorus melody came out of my Tuesday demo, so I moved five points.',
  });
  await approveSplitAs(lucia, songs.porchLight, counterProposal);
}
