import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectIsLaunched} from '../redux/selectors/status';
import {launchApp} from '../redux/thunks/launch';

/** Starts the app's subscriptions, and returns whether the stored data has loaded. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const launch = dispatch(launchApp());
    return () => {
      launch.then(stopSubscriptions => stopSubscriptions());
    };
  }, [dispatch]);
  return useAppSelector(selectIsLaunched);
}
