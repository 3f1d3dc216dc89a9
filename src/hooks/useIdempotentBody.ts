import {nanoid} from 'nanoid/non-secure';
import {useRef} from 'react';

/** Returns a function that adds an idempotency key to a request body. An unchanged retry keeps its key. */
export function useIdempotentBody() {
  const previousRef = useRef({bodyJson: '', idempotencyKey: ''});

  return <Body extends object>(body: Body): Body & {idempotencyKey: string} => {
    const bodyJson = JSON.stringify(body);
    if (bodyJson !== previousRef.current.bodyJson) {
      previousRef.current = {bodyJson, idempotencyKey: nanoid()};
    }
    return {...body, idempotencyKey: previousRef.current.idempotencyKey};
  };
}
