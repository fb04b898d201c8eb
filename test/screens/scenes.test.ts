import { routes } from '../../app/src/navigation/routes';
import { catalogue } from '../scenes/catalogue';

const shapeOf = (link: string) => link.split('?')[0].replace(/:\w+/g, ':id');

test('every route has a scene, and only the scene for an unknown link has no route', () => {
  const paths = Object.values(routes).map(({ path }) => shapeOf(path === '*' ? 'nowhere' : path));
  const links = Object.values(catalogue)
    .flatMap(({ scenes }) => Object.values(scenes))
    .map((scene) => shapeOf(typeof scene === 'string' ? scene : scene[0]));

  expect(new Set(links)).toEqual(new Set(paths));
});
