import type { Dashboard } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { BarChart, LineChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Page';
import { formatDay, type Measure } from './measures';

export function DailyChart({ measure, days }: { measure: Measure; days: Dashboard['days'] }): ReactNode {
  const { name, color, kind, format } = measure;
  const axis = kind === 'share' ? { domain: [0, 1] } : { allowDecimals: false };
  const chart = {
    h: 210,
    mt: 'xs',
    data: days.map((day) => ({ day: formatDay(day.date), value: measure.of(day) })),
    dataKey: 'day',
    series: [{ name: 'value', label: name, color }],
    valueFormatter: format,
    tickLine: 'none',
    gridColor: 'var(--line)',
    textColor: 'var(--muted)',
    strokeDasharray: 0,
    gridProps: { syncWithTicks: true },
    xAxisProps: { minTickGap: 32 },
    yAxisProps: { width: 'auto', interval: 0, padding: { top: 10 }, ...axis },
  } as const;
  return (
    <Panel title={tc('dashboard.perDay', { figure: name })}>
      {kind === 'amount' ? (
        <BarChart {...chart} series={[...chart.series]} maxBarWidth={28} barProps={{ radius: 2 }} />
      ) : (
        <LineChart
          {...chart}
          series={[...chart.series]}
          curveType="linear"
          connectNulls={false}
          dotProps={{ r: days.length > 90 ? 1 : 2.5 }}
        />
      )}
    </Panel>
  );
}
