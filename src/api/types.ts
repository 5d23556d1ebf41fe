import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ApiError = Schemas['ApiError'];
export type ApiErrorCode = Schemas['ApiErrorCode'];
export type CodeRequest = Schemas['CodeRequest'];
export type CodeSent = Schemas['CodeSent'];
export type DictionaryEntry = Schemas['DictionaryEntry'];
export type Lemma = Schemas['Lemma'];
export type Lesson = Schemas['Lesson'];
export type Level = Schemas['Level'];
export type Session = Schemas['Session'];
export type Token = Schemas['Token'];
export type Tone = Schemas['Tone'];
export type Transcript = Schemas['Transcript'];
export type TranscriptLine = Schemas['TranscriptLine'];
export type VerifyRequest = Schemas['VerifyRequest'];
