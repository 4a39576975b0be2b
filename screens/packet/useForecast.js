import { useEffect, useMemo, useState } from 'react';

import { useActions } from '../../context/WorkbenchContext';
import { isTooLong } from '../../services/packet/exhibits';
import { forecastOf } from '../../services/packet/forecast';

/**
 * A plan's sheets and size. `forecast` is null while its pictures are being made. Those of one file are kept
 * when another changes, so leaving something out shows at once.
 */
export function useForecast(plan) {
  const { measurePacket } = useActions();
  const [measures, setMeasures] = useState(new Map());
  const [failure, setFailure] = useState(null);

  const forecast = useMemo(() => {
    if (!plan.exhibits.every(({ key }) => measures.has(key))) return null;
    const exhibits = plan.exhibits.map((exhibit) => ({ ...measures.get(exhibit.key), ...exhibit }));
    const result = forecastOf(plan, exhibits);
    return result.needsSmaller ? null : result;
  }, [plan, measures]);

  const wanted = JSON.stringify([plan.exhibits.map(({ key }) => key), plan.limit, plan.made?.id]);
  const isLacking =
    !forecast || forecast.exhibits.some((exhibit) => exhibit.isGuess && !isTooLong(exhibit.file, plan));
  useEffect(() => {
    if (!isLacking) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    measurePacket(plan, signal).then(
      (measured) => !signal.aborted && setMeasures((held) => new Map([...held, ...measured])),
      (error) => !signal.aborted && error.code !== 'cancelled' && setFailure({ wanted, error }),
    );
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `wanted` stands for the plan's pictures
  }, [wanted, isLacking]);

  return { forecast, error: isLacking && failure?.wanted === wanted ? failure.error : null };
}
