import { expect, test } from '@jest/globals';
import { RegExpRouter } from 'hono/router/reg-exp-router';
import { routeTable } from './app.ts';

// One ambiguous pair, such as `/a/:id/b` and `/a/c/:id`, makes hono use a slower router throughout.
test("hono's fastest router accepts the whole route table", () => {
  const router = new RegExpRouter();

  expect(() => {
    for (const routeName of Object.keys(routeTable)) {
      const [method, path] = routeName.split(' ');
      router.add(method, path, routeName);
    }
    router.match('GET', '/home');
  }).not.toThrow();
});
