import {AppState, Platform, type AppStateStatus} from 'react-native';
import {createLifecycle} from '../../app/services/native/lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

function collectReports(
  platform: 'android' | 'ios',
  statuses: AppStateStatus[],
  {isPromptOpen = false} = {},
) {
  Platform.OS = platform;
  const reports: boolean[] = [];
  createLifecycle(() => isPromptOpen).subscribe(isActive =>
    reports.push(isActive),
  );
  statuses.forEach(status => addEventListener.mock.lastCall![1](status));
  return reports;
}

it('reports leaving and returning once each on iOS', () => {
  expect(
    collectReports('ios', ['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

it('reports another app or a call screen on Android', () => {
  expect(collectReports('android', ['background', 'active'])).toEqual([
    false,
    true,
  ]);
});

it("ignores iOS's notification shade", () => {
  expect(collectReports('ios', ['inactive', 'active'])).toEqual([]);
});

it("ignores Android's permission prompt", () => {
  expect(
    collectReports('android', ['background', 'active'], {isPromptOpen: true}),
  ).toEqual([]);
});

it('reports leaving during the permission prompt on iOS', () => {
  expect(
    collectReports('ios', ['inactive', 'background'], {isPromptOpen: true}),
  ).toEqual([false]);
});

it('removes its subscription', () => {
  createLifecycle(() => false).subscribe(jest.fn())();
  expect(addEventListener.mock.results.at(-1)!.value.remove).toHaveBeenCalled();
});
