export * from './countSyllables';
