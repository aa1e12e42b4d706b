import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { startRuntime } from '@/app/runtime';
import { createServices } from '@/app/services';
import { loadFonts } from '@/platform/fonts';

void preventAutoHideAsync();

// Storage and fonts load while React starts, not after it.
const runtime = startRuntime(createServices());
const ready = Promise.all([runtime.started, loadFonts()]);

registerRootComponent(() => createElement(App, { runtime, ready }));
