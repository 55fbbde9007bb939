import { STACK_SCREEN_LOADERS, TAB_SCREEN_LOADERS } from './screenLoaders';

// TypeScript does not check the names that follow a `require`.
it.each(Object.entries({ ...TAB_SCREEN_LOADERS, ...STACK_SCREEN_LOADERS }))(
  'route %s has a component',
  (_name, loadScreen) => {
    expect(loadScreen()).toBeInstanceOf(Function);
  }
);
