import {agenda} from './agenda';
import {alarms} from './alarms';
import {common} from './common';
import {desktop} from './desktop';
import {editor} from './editor';
import {fill} from './fill';
import {keyboard} from './keyboard';
import {onboarding} from './onboarding';
import {paidTier} from './paidTier';
import {passes} from './passes';
import {settings} from './settings';
import {starters} from './starters';
import {templates} from './templates';
import {transfer} from './transfer';

export const en = {
  agenda,
  alarms,
  common,
  desktop,
  editor,
  fill,
  keyboard,
  onboarding,
  paidTier,
  passes,
  settings,
  starters,
  templates,
  transfer,
} as const;
