import { initializeApp } from 'firebase-admin/app';

import { createDevFunctions } from './createDevFunctions';

initializeApp();

module.exports = createDevFunctions();
