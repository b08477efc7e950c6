import { fireEvent, screen } from '@testing-library/react-native';

import { HARBOR_BAKERY } from '@dev/gallery/site-fixtures';
import { renderWithRuntime } from '@dev/testing/render-app';

import { getSiteStatus } from './site-status';
import { SitesView } from './SitesView';

test('a site that is being removed says so and takes no taps', async () => {
  const site = HARBOR_BAKERY;
  const onPress = jest.fn();
  await renderWithRuntime(
    <SitesView
      entries={[{ site, status: getSiteStatus(site, { isOnline: true }), isActive: true }]}
      onAdd={onPress}
      onBack={onPress}
      onSelect={onPress}
      onShowOptions={onPress}
      removingSiteId={site.id}
    />,
  );

  fireEvent.press(await screen.findByText('Removing…'));
  fireEvent.press(screen.getByRole('button', { name: 'Options for Harbor Bakery' }));

  expect(onPress).not.toHaveBeenCalled();
});
