import type { Project } from '@couplet/domain';

import { createProject, createUser, type TestUser } from '../backend';
import { getTestEmail, WRITER_PROFILES, type WriterName } from './writers';

type Writers = Record<WriterName, TestUser>;
type SongName = 'porchLight' | 'lastFerry' | 'saltAndNeon' | 'secondKey' | 'slowWeather';

/** The writers and songs to which each seed step adds its feature's data. */
export interface SeedData {
  writers: Writers;
  songs: Record<SongName, Project>;
}

function createWriter(name: WriterName): Promise<TestUser> {
  return createUser({ ...WRITER_PROFILES[name], email: getTestEmail(name) });
}

async function createSongs(writers: Writers): Promise<SeedData['songs']> {
  const { tess, idris, lucia, wren, soren } = writers;
  return {
    porchLight: await createProject(tess, {
      title: 'Porch Light',
      cowriters: [idris, lucia],
      musicalKey: { tonic: 'D', mode: 'major' },
      bpm: 96,
      genre: 'pop',
    }),
    lastFerry: await createProject(tess, {
      title: 'The Last Ferry',
      cowriters: [wren],
      musicalKey: { tonic: 'G', mode: 'major' },
      bpm: 72,
      genre: 'folk',
    }),
    saltAndNeon: await createProject(idris, {
      title: 'Salt and Neon',
      cowriters: [tess],
      musicalKey: { tonic: 'F♯', mode: 'minor' },
      bpm: 104,
      genre: 'rnb',
    }),
    secondKey: await createProject(tess, { title: 'Second Key' }),
    slowWeather: await createProject(soren, {
      title: 'Slow Weather',
      bpm: 118,
      genre: 'electronic',
    }),
  };
}

export async function createSeedData(): Promise<SeedData> {
  const writers = {
    tess: await createWriter('tess'),
    idris: await createWriter('idris'),
    lucia: await createWriter('lucia'),
    wren: await createWriter('wren'),
    haneul: await createWriter('haneul'),
    soren: await createWriter('soren'),
    amara: await createWriter('amara'),
    dov: await createWriter('dov'),
  };
  return { writers, songs: await createSongs(writers) };
}
