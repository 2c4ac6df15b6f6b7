rules_version = '2';

// Whatever is not allowed here is for the server alone: `recordings`, `shareSlugs`, and a user's `quotas`,
// `mergeReceipts`, grades and account fields.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasFields(data, names) {
      return data.keys().hasAll(names) && data.keys().hasOnly(names);
    }
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }
    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }
    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }
    function isCount(value) {
      return isInteger(value, 0, 1000000);
    }
    function isTime(value) {
      return isNumber(value, 0, 8640000000000000);
    }
    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }
    function hasValidTally(tallies, section) {
      return !(section in tallies)
        || (tallies[section].size() == 2 && tallies[section].items is int && tallies[section].correct is int);
    }
    function isTallyMap(tallies) {
      return tallies.keys().hasOnly(['listening', 'reading', 'writing', 'vocabulary'])
        && hasValidTally(tallies, 'listening') && hasValidTally(tallies, 'reading')
        && hasValidTally(tallies, 'writing') && hasValidTally(tallies, 'vocabulary');
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['words', 'grammar', 'units', 'exercises', 'glossary', 'icons', 'contentVersions'];
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }
      function isStudyPlan(plan) {
        return hasFields(plan, ['examDate', 'level', 'acceptedOn', 'remainingWordCount'])
          && isDate(plan.examDate) && isInteger(plan.level, 1, 6) && isDate(plan.acceptedOn)
          && isCount(plan.remainingWordCount);
      }
      function hasValidSettings(data) {
        return data.diff(resource.data).affectedKeys().hasOnly([
            'isOnboarded', 'currentLevel', 'displayName', 'theme', 'dailyGoalXp', 'autoAdvance', 'newWordsPerDay',
            'pinyinDisplay', 'studyPlan', 'reminderMinuteOfDay', 'updatedAt', 'syncedAt'
          ])
          && data.isOnboarded is bool && isInteger(data.currentLevel, 1, 7)
          // 40 characters, each of which can take two UTF-16 units.
          && isText(data.displayName, 80)
          && data.theme in ['system', 'light', 'dark'] && data.dailyGoalXp in [10, 20, 50]
          && data.autoAdvance is bool && isInteger(data.newWordsPerDay, 0, 60)
          && data.pinyinDisplay in ['auto', 'always', 'never']
          && (data.studyPlan == null || isStudyPlan(data.studyPlan))
          && (data.reminderMinuteOfDay == null || isInteger(data.reminderMinuteOfDay, 0, 1439))
          && isTime(data.updatedAt) && data.syncedAt == request.time;
      }

      allow get: if isOwner();
      allow update: if isOwner() && !resource.data.isErasing && hasValidSettings(request.resource.data);

      // The lookup fails for an erased account, whose ID token stays valid for up to an hour.
      function isProgressWrite(id, data) {
        let user = get(/databases/$(database)/documents/users/$(uid)).data;
        return !user.isErasing && data.epoch == user.progressEpoch
          && data.id == id && id.size() <= 128 && isTime(data.updatedAt) && data.syncedAt == request.time;
      }
      function hasRecordFields(data, names) {
        return hasFields(data, names.concat(['id', 'epoch', 'updatedAt', 'syncedAt']));
      }
      function isFirstInEpoch() {
        return resource == null || resource.data.epoch != request.resource.data.epoch;
      }
      // An equal `updatedAt` passes, so a write whose acknowledgement was lost can be repeated.
      function isNotOlder() {
        return isFirstInEpoch() || request.resource.data.updatedAt >= resource.data.updatedAt;
      }

      match /{collection}/{id} {
        allow read: if isOwner() && collection in [
          'attempts', 'cards', 'dailyStats', 'exerciseResults', 'milestones', 'mockResults', 'placements', 'streak',
          'unitProgress', 'writingGrades'
        ];
      }

      match /attempts/{id} {
        function isValid(data) {
          return data.keys().hasOnly([
              'exerciseId', 'wordId', 'section', 'correct', 'score', 'durationMs', 'mode', 'createdAt',
              'id', 'epoch', 'updatedAt', 'syncedAt'
            ])
            && isText(data.get('exerciseId', ''), 128) && isText(data.get('wordId', ''), 128)
            && data.section in ['listening', 'reading', 'writing', 'vocabulary']
            && data.correct is bool && isNumber(data.score, 0, 100) && isTime(data.durationMs)
            && data.mode in ['episode', 'practice', 'mock', 'checkpoint', 'placement'] && isTime(data.createdAt)
            && (isFirstInEpoch() || data.diff(resource.data).affectedKeys().hasOnly(['syncedAt']));
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data)
          && isValid(request.resource.data);
      }

      match /cards/{id} {
        function isValid(data) {
          return hasRecordFields(data, ['ease', 'intervalDays', 'reps', 'lapses', 'dueAt', 'state'])
            && isNumber(data.ease, 1.3, 1000) && isNumber(data.intervalDays, 0, 100000000)
            && isCount(data.reps) && isCount(data.lapses) && isTime(data.dueAt)
            && data.state in ['new', 'learning', 'review', 'relearning'];
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /dailyStats/{id} {
        function isValid(data) {
          return hasRecordFields(data, [
              'date', 'xp', 'items', 'correct', 'minutes', 'goalXp', 'newWordCount', 'episodeCount', 'sections'
            ])
            && !id.matches('writing_.*')
            && isDate(data.date) && isCount(data.xp) && isCount(data.items) && isCount(data.correct)
            && isNumber(data.minutes, 0, 1000000) && data.goalXp in [10, 20, 50]
            && isCount(data.newWordCount) && isCount(data.episodeCount) && isTallyMap(data.sections)
            && (isFirstInEpoch() || data.date <= resource.data.date);
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /exerciseResults/{id} {
        function isMistake(mistake) {
          return hasFields(mistake, ['date', 'response']) && isDate(mistake.date)
            && hasFields(mistake.response, ['selections', 'text']) && isText(mistake.response.text, 2000)
            && mistake.response.selections is list && mistake.response.selections.size() <= 50;
        }
        function isValid(data) {
          return hasRecordFields(data, [
              'level', 'section', 'type', 'questionCount', 'firstCorrectCount', 'firstAnsweredAt', 'correctCount',
              'answeredAt', 'mistake'
            ])
            && isInteger(data.level, 1, 6) && data.section in ['listening', 'reading', 'writing']
            && isText(data.type, 64) && isCount(data.questionCount) && isCount(data.firstCorrectCount)
            && isTime(data.firstAnsweredAt) && isCount(data.correctCount) && isTime(data.answeredAt)
            && (data.mistake == null || isMistake(data.mistake))
            && (isFirstInEpoch() || data.firstAnsweredAt <= resource.data.firstAnsweredAt);
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /milestones/{id} {
        function isValid(data) {
          return hasRecordFields(data, ['achievedAt']) && isTime(data.achievedAt)
            && (isFirstInEpoch() || data.achievedAt <= resource.data.achievedAt);
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /mockResults/{id} {
        function isValid(data) {
          return hasRecordFields(data, ['level', 'paperId', 'finishedAt', 'sections', 'answers'])
            && isInteger(data.level, 1, 6) && isText(data.paperId, 128) && isTime(data.finishedAt)
            && data.sections is list && data.sections.size() <= 3
            && data.answers is list && data.answers.size() <= 150;
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /placements/{id} {
        function isValid(data) {
          return hasRecordFields(data, ['recommendedLevel', 'perSection', 'createdAt'])
            && isInteger(data.recommendedLevel, 1, 6) && isTallyMap(data.perSection) && isTime(data.createdAt);
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }

      match /streak/{id} {
        function isValid(data) {
          return id == 'current' && hasRecordFields(data, ['current', 'longest', 'lastActiveDate'])
            && isCount(data.current) && isCount(data.longest)
            && (data.lastActiveDate == null || isDate(data.lastActiveDate));
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data)
          && isValid(request.resource.data);
      }

      match /unitProgress/{id} {
        function keepsProgress(data, previous) {
          return data.bestScore >= previous.bestScore && data.sittingCount >= previous.sittingCount
            && (data.status == 'done' || previous.status != 'done');
        }
        function isValid(data) {
          return hasRecordFields(data, ['status', 'bestScore', 'sittingCount'])
            && data.status in ['locked', 'available', 'done'] && isNumber(data.bestScore, 0, 100)
            && isCount(data.sittingCount) && (isFirstInEpoch() || keepsProgress(data, resource.data));
        }
        allow create, update: if isOwner() && isProgressWrite(id, request.resource.data) && isNotOlder()
          && isValid(request.resource.data);
      }
    }
  }
}
