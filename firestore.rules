rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions do every other read and write.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function account() {
      return get(stored('users', request.auth.uid)).data;
    }

    function circle() {
      return get(stored('circles', request.auth.uid)).data;
    }

    // Has a finished profile and is not leaving. Suspended members may browse.
    function isMember() {
      return request.auth != null
        && exists(stored('users', request.auth.uid))
        && account().status in ['active', 'suspended'];
    }

    function isOwner(userId) {
      return isSelf(userId) && isMember();
    }

    // A revoked claim lives on in old tokens, so the account must agree.
    function isModerator() {
      return isMember()
        && request.auth.token.get('moderator', false) == true
        && account().role == 'moderator'
        && account().status == 'active';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function validSettings(user) {
      return user.defaultVisibility in ['public', 'friends', 'private']
        && user.showOnLeaderboard is bool
        && user.notify.size() == 4
        && user.notify.friendRequest is bool
        && user.notify.tagged is bool
        && user.notify.achievement is bool
        && user.notify.moderation is bool
        && (user.goalItemId == null || user.goalItemId.matches('[A-Za-z0-9_-]{1,64}'));
    }

    // A member who is leaving has no profile, which takes their posts away at once.
    function isSharedWithCaller(checkIn) {
      return checkIn.status == 'visible'
        && checkIn.visibility in ['public', 'friends']
        && !(checkIn.userId in circle().hiddenIds)
        && (checkIn.userId in circle().friendIds || request.auth.uid in checkIn.taggedUserIds)
        && exists(stored('profiles', checkIn.userId));
    }

    match /users/{userId} {
      allow get: if isSelf(userId);
      allow update: if isOwner(userId)
        && changesOnly(['defaultVisibility', 'showOnLeaderboard', 'notify', 'goalItemId'])
        && validSettings(request.resource.data);

      match /strainLog/{strainKey} {
        allow read: if isOwner(userId);
      }
    }

    match /profiles/{userId} {
      allow get: if isMember() && !(userId in circle().hiddenIds);
    }

    match /circles/{userId} {
      allow get: if isOwner(userId);
    }

    match /feeds/{userId}/entries/{checkInId} {
      allow read: if isOwner(userId);
    }

    match /ledger/{entryId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /ownership/{ownershipId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /userAchievements/{awardId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /checkIns/{checkInId} {
      allow read: if isMember() && (isSelf(resource.data.userId) || isSharedWithCaller(resource.data));
    }

    match /mapTiles/{cell} {
      allow get: if isMember();
    }

    match /zoneCells/{cell} {
      allow get: if isMember();
    }

    match /storeItems/{itemId} {
      allow read: if isMember();
    }

    match /strains/{strainId} {
      allow read: if isMember();
    }

    match /achievements/{achievementId} {
      allow read: if isMember();
    }

    match /leaderboards/{board}/rows/{userId} {
      allow read: if isMember();
    }

    // Not even a moderator learns who reported them.
    match /reports/{reportId} {
      allow read: if isModerator() && resource.data.authorId != request.auth.uid;
    }

    match /moderationLog/{entryId} {
      allow read: if isModerator() && resource.data.memberId != request.auth.uid;
    }
  }
}
