import { getRoundViolation, hasOpenWeekday } from '@domain/calendarRules';
import { Injectable } from '@nestjs/common';
import { MissWithdrawalService } from '../cleaning/miss-withdrawal.service';
import { ApiError } from '../common/api-error';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertManager } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import type { RoundDto } from './dto/calendar-entry.dto';
import { calendarPayloadSchema, type CalendarPayloadDto } from './dto/calendar-payload.dto';
import { Calendar } from './entities/calendar.entity';

function assertValidRounds(rounds: RoundDto[]): void {
  for (const round of rounds) {
    const violation = getRoundViolation(round, rounds);
    if (violation === 'due_before_start') {
      throw new ApiError(
        'END_BEFORE_START',
        `dueTime ${round.dueTime} of round ${round.id} must follow startTime ${round.startTime}`,
      );
    }
    if (violation === 'overlaps_other_round') {
      throw new ApiError(
        'INVALID_INPUT',
        `Another round starts between ${round.startTime} and ${round.dueTime}, during round ${round.id}`,
      );
    }
  }
}

@Injectable()
@HandlesTable()
export class CalendarsService implements TableHandler<Calendar, CalendarPayloadDto> {
  readonly table = 'calendars';
  readonly entity = Calendar;
  readonly payloadSchema = calendarPayloadSchema;

  constructor(private readonly missWithdrawal: MissWithdrawalService) {}

  createEvaluator(): WriteEvaluator<Calendar, CalendarPayloadDto> {
    return ({ payload, current, user, writtenAt }) => {
      assertManager(user);
      if (current) {
        throw new ApiError(
          'OPERATION_NOT_ALLOWED',
          `calendar ${current.id} is immutable; a change adds a row`,
        );
      }
      const { effectiveFrom, mealServices, rounds } = payload;
      if (!hasOpenWeekday(mealServices)) {
        throw new ApiError('WEEKDAY_REQUIRED', 'mealServices must cover at least one weekday');
      }
      assertValidRounds(rounds);
      return {
        fields: {
          effectiveFrom: effectiveFrom && effectiveFrom > writtenAt ? effectiveFrom : writtenAt,
          mealServices,
          rounds,
        },
      };
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<Calendar>[],
  ): Promise<void> {
    for (const { after: calendar } of changes) {
      await this.missWithdrawal.withdrawCancelledMisses(transaction, calendar.effectiveFrom);
    }
  }
}
