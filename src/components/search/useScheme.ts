import { useAppDispatch, useSettings } from "../../store/hooks";
import { settingsChanged, type Settings } from "../../store/user/settingsSlice";

type Scheme = Settings["scheme"];

/** The explorer's scheme is the value in Settings, not a copy of it. */
export function useScheme(): [Scheme, (scheme: Scheme) => void] {
  const dispatch = useAppDispatch();
  return [useSettings().scheme, (scheme) => dispatch(settingsChanged({ scheme }))];
}
