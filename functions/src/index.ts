import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions';

initializeApp();

// Firebase deploys each key of the module's exports as a function of that name.
module.exports = createFunctions();
