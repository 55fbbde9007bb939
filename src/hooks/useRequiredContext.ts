import type { Context } from 'react';
import { useContext } from 'react';

export const useRequiredContext = <Value>(
  context: Context<Value | undefined>,
  contextName: string
): Value => {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${contextName} has no provider above this component`);
  return value;
};
