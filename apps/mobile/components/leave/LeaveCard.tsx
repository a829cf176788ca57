import { isStanding, mayCancel } from '@ttpm/domain/leave/rules';
import type { LeaveRequest } from '@ttpm/domain/leave/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const tones = {
  pending: 'warning',
  approved: 'good',
  rejected: 'danger',
  cancelled: 'secondary',
} as const;

/** `Sun 7 Mar – Tue 9 Mar · 3 working days` */
export function useLeaveSpan({ startDate, endDate, days }: LeaveRequest): string {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const dates = [...new Set([startDate, endDate])].map(format.day).join(' – ');
  return `${dates} · ${t('workingDays', { count: days })}`;
}

export interface LeaveChange {
  request: LeaveRequest;
  step: 'shorten' | 'cancel';
}

interface Props {
  request: LeaveRequest;
  /** Shows whose request it is. */
  named?: boolean;
  onChange: (change: LeaveChange) => void;
  /** Takes the place of the Shorten and Cancel buttons. */
  actions?: ReactNode;
}

export function LeaveCard({ request, named, onChange, actions }: Props) {
  const { t } = useTranslation('leave');
  const { id, type, status, reason, balance, employeeName, reviewerName, reviewNote } = request;
  const isCancellable =
    mayCancel(useWorkspace(), request, useFormat().today()) && isStanding(request);
  const kind = t(`values.type.${type}`);
  return (
    <Card edge={tones[status]}>
      <Row>
        <Text grow variant="cardTitle">
          {named ? `${employeeName} · ${kind}` : kind}
        </Text>
        <Badge tone={tones[status]} label={t(`status.${status}`)} />
      </Row>
      <Text>{useLeaveSpan(request)}</Text>
      {reason !== '' && <Text tone="secondary">{reason}</Text>}
      {named && status === 'pending' && balance !== null && (
        <Text variant="caption" tone="secondary">
          {t('balanceNow', { days: balance })}
        </Text>
      )}
      {reviewerName !== null && (
        <Text variant="caption" tone="secondary">
          {[t('decidedBy', { name: reviewerName }), reviewNote].filter(Boolean).join(' · ')}
        </Text>
      )}
      <SyncMark recordId={id} />
      {actions ||
        (isCancellable && (
          <Row wrap>
            {request.startDate < request.endDate && (
              <Button
                grow
                kind="outlined"
                label={t('shorten')}
                onPress={() => onChange({ request, step: 'shorten' })}
              />
            )}
            <Button
              grow
              kind="outlined"
              tone="danger"
              label={t('cancelLeave')}
              onPress={() => onChange({ request, step: 'cancel' })}
            />
          </Row>
        ))}
    </Card>
  );
}
