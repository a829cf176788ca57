// Model-written, and not yet read by a native speaker.
import { account } from './account';
import { attendance } from './attendance';
import { books } from './books';
import { common } from './common';
import { kiosks } from './kiosks';
import { leave } from './leave';
import { money } from './money';
import { payroll } from './payroll';
import { people } from './people';
import { projects } from './projects';
import { reminders } from './reminders';
import { routines } from './routines';
import { schedule } from './schedule';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';

export const ar = {
  common,
  account,
  sync,
  tasks,
  projects,
  routines,
  attendance,
  schedule,
  kiosks,
  leave,
  payroll,
  people,
  settings,
  money,
  books,
  reminders,
};

export const fonts = {
  Vazirmatn: require('@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf') as number,
  VazirmatnBold: require('@expo-google-fonts/vazirmatn/700Bold/Vazirmatn_700Bold.ttf') as number,
};
