import type {components} from './openapi';

export type Schemas = components['schemas'];

export type EntitlementBody = Schemas['EntitlementBody'];
export type Formality = Schemas['TurnRequest']['formality'];
export type Product = Schemas['ProductBody'];
export type ProductId = Schemas['ProductId'];
export type Translation = Schemas['TranslationResponse'];
export type VoiceFeatures = Schemas['VoiceFeatures'];
