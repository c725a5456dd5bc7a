import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Account = Schemas['AccountRead'];
export type Feature = Schemas['Feature'];
export type Locale = Schemas['Locale'];
export type Tier = Schemas['Tier'];
export type Units = Schemas['Units'];

export type RecordSet = Schemas['RecordSet'];
export type Collection = keyof RecordSet;
export type RecordOf<C extends Collection> = RecordSet[C][number];

export type Meal = RecordOf<'meals'>;
export type Workout = RecordOf<'workouts'>;
export type Water = RecordOf<'water'>;
export type Weight = RecordOf<'weights'>;
export type Message = RecordOf<'messages'>;
export type Report = RecordOf<'reports'>;
