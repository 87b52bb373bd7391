rules_version = '2';

// Everything that is not allowed here is denied. The fields mirror src/storage/schemas, and each
// update rule refuses what src/domain/merge.ts would discard. See docs/sync.md.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, names) {
      return data.keys().toSet() == names.toSet();
    }

    // Pull cursors depend on syncedAt being the server's time.
    function isSyncedRecord(data, names) {
      return hasExactFields(data, names.concat(['syncedAt'])) && data.syncedAt == request.time;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    // Epoch milliseconds, up to the largest JavaScript date.
    function isTime(value) {
      return value is number && value >= 0 && value <= 8640000000000000;
    }

    function isTimeOrNull(value) {
      return value == null || isTime(value);
    }

    function isString(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }

    function isId(value) {
      return isString(value, 64) && value.size() > 0;
    }

    function isDate(value) {
      return value is string && value.matches('^[0-9]{4}-[0-9]{2}-[0-9]{2}$');
    }

    // Rules cannot iterate, so the app validates the entries of a list or map when it reads them.
    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isMap(value, maxSize) {
      return value is map && value.size() <= maxSize;
    }

    function isNotLower(name) {
      return resource.data[name] == null || request.resource.data[name] >= resource.data[name];
    }

    match /progress/{itemId} {
      function isProgress(data) {
        return isSyncedRecord(data, [
            'itemId', 'itemKind', 'consecutiveCorrect', 'mastered', 'totalAttempts', 'totalCorrect',
            'lastWrong', 'srStage', 'dueAt', 'firstSeenAt', 'lastMockId', 'updatedAt', 'bookmarked',
            'bookmarkUpdatedAt'
          ])
          && isId(itemId) && data.itemId == itemId
          && data.itemKind in ['question', 'card']
          && isCount(data.consecutiveCorrect)
          && data.mastered is bool
          && isCount(data.totalAttempts)
          && isCount(data.totalCorrect)
          && data.lastWrong is bool
          && isCount(data.srStage) && data.srStage <= 5
          && isTimeOrNull(data.dueAt)
          && isTimeOrNull(data.firstSeenAt)
          && (data.lastMockId == null || isId(data.lastMockId))
          && isTime(data.updatedAt)
          && data.bookmarked is bool
          && isTime(data.bookmarkUpdatedAt);
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isProgress(request.resource.data);
      allow update: if isOwner() && isProgress(request.resource.data)
        && isNotLower('updatedAt') && isNotLower('bookmarkUpdatedAt');
    }

    match /sessions/{sessionId} {
      function isSession(data) {
        let maxItemCount = 5000;
        return isSyncedRecord(data, [
            'id', 'kind', 'source', 'itemIds', 'cursor', 'answers', 'state', 'choiceOrders',
            'flaggedItemIds', 'studyMsByItemId', 'contentVersion', 'result', 'startedAt', 'endsAt',
            'goalReachedAt', 'updatedAt'
          ])
          && isId(sessionId) && data.id == sessionId
          && data.kind in ['short', 'recall', 'choice', 'review', 'flashcard', 'mock']
          && isMap(data.source, 2)
          && isList(data.itemIds, maxItemCount)
          && isCount(data.cursor)
          && isList(data.answers, maxItemCount)
          && data.state in ['paused', 'finished']
          && isMap(data.choiceOrders, maxItemCount)
          && isList(data.flaggedItemIds, maxItemCount)
          && isMap(data.studyMsByItemId, maxItemCount)
          && isCount(data.contentVersion)
          && (data.result == null || isMap(data.result, 8))
          && isTime(data.startedAt)
          && isTimeOrNull(data.endsAt)
          && isTimeOrNull(data.goalReachedAt)
          && isTime(data.updatedAt);
      }

      function getCompletionRank(data) {
        return data.result != null ? 2 : (data.state == 'finished' ? 1 : 0);
      }

      function isNotStale() {
        let rankChange = getCompletionRank(request.resource.data) - getCompletionRank(resource.data);
        return rankChange > 0 || (rankChange == 0 && isNotLower('updatedAt'));
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isSession(request.resource.data);
      allow update: if isOwner() && isSession(request.resource.data) && isNotStale();
    }

    match /usage/{date} {
      function isUsage(data) {
        return isSyncedRecord(data, [
            'date', 'newQuestions', 'newCards', 'answerCount', 'resetAt', 'freeMockAt', 'updatedAt'
          ])
          && isDate(date) && data.date == date
          && isCount(data.newQuestions)
          && isCount(data.newCards)
          && isCount(data.answerCount)
          && isTime(data.resetAt)
          && isTimeOrNull(data.freeMockAt)
          && isTime(data.updatedAt);
      }

      // answerCount restarts with a later resetAt.
      function isAnswerCountNotStale() {
        return request.resource.data.resetAt > resource.data.resetAt
          || (isNotLower('resetAt') && isNotLower('answerCount'));
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isUsage(request.resource.data);
      allow update: if isOwner() && isUsage(request.resource.data)
        && isNotLower('newQuestions') && isNotLower('newCards') && isAnswerCountNotStale()
        && isNotLower('freeMockAt') && isNotLower('updatedAt');
    }

    match /stats/{id} {
      function isStats(data) {
        return id == 'main'
          && isSyncedRecord(data, ['resetAt', 'totalsByDevice'])
          && isTime(data.resetAt)
          && isMap(data.totalsByDevice, 500);
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isStats(request.resource.data);
      allow update: if isOwner() && isStats(request.resource.data) && isNotLower('resetAt');
    }

    match /settings/{id} {
      function isSettings(data) {
        return id == 'main'
          && isSyncedRecord(data, [
            'dailyGoal', 'dailyGoalUpdatedAt', 'examDate', 'examDateUpdatedAt'
          ])
          && data.dailyGoal in [10, 20, 30, 50]
          && (data.examDate == null || isDate(data.examDate))
          && isTime(data.dailyGoalUpdatedAt)
          && isTime(data.examDateUpdatedAt);
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isSettings(request.resource.data);
      allow update: if isOwner() && isSettings(request.resource.data)
        && isNotLower('dailyGoalUpdatedAt') && isNotLower('examDateUpdatedAt');
    }

    match /reports/{reportId} {
      function isReport(data) {
        return hasExactFields(data, [
            'id', 'questionId', 'category', 'comment', 'contentVersion', 'appVersion', 'createdAt'
          ])
          && isId(reportId) && data.id == reportId
          && isId(data.questionId)
          && data.category in ['wrongAnswer', 'typo', 'explanationBasis', 'other']
          && isString(data.comment, 500)
          && isCount(data.contentVersion)
          && isString(data.appVersion, 32)
          && isTime(data.createdAt);
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isReport(request.resource.data);
      // A retry after a lost reply writes the same data again.
      allow update: if isOwner() && request.resource.data == resource.data;
    }

    // Only the verifyEntitlement function writes this, through the Admin SDK.
    match /entitlement/{id} {
      allow read: if isOwner();
    }
  }
}
