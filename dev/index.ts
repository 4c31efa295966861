import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';

import { createPhoneDependencies } from './dependencies/createPhoneDependencies';
import { createPreviewDependencies } from './dependencies/createPreviewDependencies';
import { applyPreviewStyles } from './previewStyles';

if (Platform.OS === 'web') {
  applyPreviewStyles();
  registerRootComponent(createApp(createPreviewDependencies()));
} else {
  registerRootComponent(createApp(createPhoneDependencies()));
}
