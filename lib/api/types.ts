import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Card = Schemas['Card'];
export type CardRef = Schemas['CardReference'];
export type Preferences = Schemas['Preferences'];
export type Priority = Card['priority'];
export type ThreadRef = Schemas['ThreadReference'];

type Method = 'get' | 'post' | 'patch';

/** The JSON body that the server accepts for `Verb Path`. */
export type RequestBody<Path extends keyof paths, Verb extends Method> = paths[Path][Verb] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

/** The JSON body of a 200 response to `Verb Path`; `undefined` for a route without one. */
export type ResponseBody<
  Path extends keyof paths,
  Verb extends Method,
> = paths[Path][Verb] extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : undefined;

type KindOfPath<Path> = Path extends `/actions/${infer Kind}` ? Kind : never;
type PathOfKind<Kind extends string> = Extract<keyof paths, `/actions/${Kind}`>;

/** Every `<kind>` for which the server has a `POST /actions/<kind>` route. */
export type ActionKind = KindOfPath<keyof paths>;
/** The request body of an action, without the `id` that the queue adds. */
export type ActionPayload<Kind extends ActionKind> = Omit<
  RequestBody<PathOfKind<Kind>, 'post'>,
  'id'
>;
export type ActionResponse<Kind extends ActionKind> = ResponseBody<PathOfKind<Kind>, 'post'>;
