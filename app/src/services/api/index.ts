export { beats } from './beats';
export { pagedRead, read, write } from './builders';
export { api } from './client';
export { asFailure, type Failure } from './failure';
export { itemsOf, type Paged } from './pages';
