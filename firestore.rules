rules_version = '2';

// A path with no rule here is closed to clients and reached only through the API.
service cloud.firestore {
	match /databases/{database}/documents {
		// Access levels. core/account/access.ts states the same conditions for the API.

		function getCaller() {
			return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
		}

		// A revoked token stays valid for up to an hour, so the user's record is checked too.
		function hasCurrentSession(caller) {
			return request.auth.token.sessionNumber >= caller.minSessionNumber;
		}

		function isOwner(userId) {
			return request.auth.uid == userId && hasCurrentSession(getCaller());
		}

		function isVerified(caller) {
			return hasCurrentSession(caller)
				&& request.auth.token.get('verified', false) == true
				&& caller.verification == 'verified'
				&& caller.accountStatus == 'active';
		}

		function isMember() {
			let caller = getCaller();
			return isVerified(caller) && caller.role in ['doctor', 'student'];
		}

		function isOwningMember(userId) {
			return request.auth.uid == userId && isMember();
		}

		// Field validation

		function isBoundedList(value, maxSize) {
			return value is list && value.size() <= maxSize;
		}

		function hasOnlyCreationTime(data) {
			return data.keys().hasOnly(['createdAt']) && data.createdAt is int;
		}

		// Accounts

		match /users/{userId} {
			allow get: if isOwner(userId);

			match /notifications/{notificationId} {
				allow read: if isOwner(userId);
			}

			match /settings/preferences {
				function isValidPreferences(data) {
					return data.keys().hasOnly(['disabledNotificationKinds', 'notificationsReadAt', 'pinnedConversationIds', 'mutedConversationIds'])
						&& data.get('notificationsReadAt', 0) is number
						&& isBoundedList(data.get('disabledNotificationKinds', []), 50)
						&& isBoundedList(data.get('pinnedConversationIds', []), 2000)
						&& isBoundedList(data.get('mutedConversationIds', []), 2000);
				}

				allow get: if isOwner(userId);
				allow create, update: if isOwner(userId)
					&& getCaller().accountStatus == 'active'
					&& isValidPreferences(request.resource.data);
			}

			match /userBlocks/{blockedUserId} {
				allow read: if isOwner(userId);
				allow create, update: if isOwningMember(userId)
					&& blockedUserId != userId
					&& hasOnlyCreationTime(request.resource.data);
				allow delete: if isOwningMember(userId);
			}
		}

		match /profiles/{userId} {
			allow get: if isMember();
			allow list: if isMember() && request.query.limit <= 50;

			match /publicKeys/{keyVersion} {
				allow read: if isMember();
			}
		}

		// Messaging
	}
}
