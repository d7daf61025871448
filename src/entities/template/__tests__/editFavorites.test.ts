import {moveFavorite, selectTemplates, setFavorite} from '..';
import {getTitles, startWithTemplates} from '../../../../test/templateLibrary';

/** Marks C and then B as favourites. */
async function startWithFavorites() {
  const app = await startWithTemplates([{title: 'A'}, {title: 'B'}, {title: 'C'}]);
  await app.store.dispatch(setFavorite(app.templates[2].id, true));
  await app.store.dispatch(setFavorite(app.templates[1].id, true));
  return app;
}

it('lists favourites first, in the order in which they were marked', async () => {
  const {store} = await startWithFavorites();

  expect(getTitles(store)).toEqual(['C', 'B', 'A']);
});

it('rewrites favOrder as 0..n on a move', async () => {
  const {store, templates} = await startWithFavorites();

  await store.dispatch(moveFavorite(templates[1].id, 0));

  expect(selectTemplates(store.getState())).toMatchObject([
    {title: 'B', favOrder: 0},
    {title: 'C', favOrder: 1},
    {title: 'A', isFavorite: false},
  ]);
});

it('leaves updatedAt unchanged on a move', async () => {
  const {services, store, templates} = await startWithFavorites();
  services.clock.advanceTime(1000);

  await store.dispatch(moveFavorite(templates[1].id, 0));

  expect(selectTemplates(store.getState())[0].updatedAt).toBe(templates[1].updatedAt);
});
