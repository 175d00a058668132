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

		function isOwningRecruiter(recruiterId) {
			let caller = getCaller();
			return request.auth.uid == recruiterId
				&& isVerified(caller)
				&& caller.isRecruiter
				&& (caller.role == 'doctor' || (caller.role == 'staff' && caller.termsAcceptance != null));
		}

		// Field validation

		function isBoundedList(value, maxSize) {
			return value is list && value.size() <= maxSize;
		}

		function isBoundedString(value, maxSize) {
			return value is string && value.size() <= maxSize;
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

			match /pointEntries/{entryId} {
				allow read: if isOwner(userId);
			}

			match /savedPostings/{postingId} {
				allow read: if isOwner(userId);
				allow create, update: if isOwningMember(userId) && hasOnlyCreationTime(request.resource.data);
				allow delete: if isOwningMember(userId);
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

		match /conversations/{conversationId} {
			function getConversation() {
				return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
			}

			function isParticipant(conversation) {
				return request.auth.uid in conversation.memberIds && isMember();
			}

			allow read: if isParticipant(resource.data);

			match /keyEpochs/{keyEpoch} {
				allow get: if isParticipant(getConversation());
			}

			match /deletedMessages/{messageId} {
				allow get: if isParticipant(getConversation());
			}

			match /members/{userId} {
				function isReadCursorAdvance(data) {
					return data.diff(resource.data).affectedKeys().hasOnly(['lastReadAt', 'lastReadMessageId'])
						&& data.lastReadAt is number
						&& data.lastReadAt >= resource.data.lastReadAt
						&& data.lastReadAt <= request.time.toMillis() + 60000
						&& isBoundedString(data.lastReadMessageId, 200);
				}

				allow read: if isParticipant(getConversation());
				allow update: if isOwningMember(userId) && isReadCursorAdvance(request.resource.data);
			}

			match /messages/{messageId} {
				function isValidMessage(data) {
					return messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,99}')
						&& data.keys().hasOnly(['conversationId', 'senderId', 'kind', 'ciphertext', 'nonce', 'commitment', 'keyVersions', 'keyEpoch', 'imagePath', 'shooterBatchId', 'expiresAt', 'sentAt', 'deletedFor'])
						&& data.conversationId == conversationId
						&& data.senderId == request.auth.uid
						&& data.sentAt == request.time
						&& isBoundedString(data.ciphertext, 56000)
						&& isBoundedString(data.nonce, 32)
						&& isBoundedString(data.commitment, 88)
						&& data.shooterBatchId == null
						&& data.expiresAt == null
						&& data.deletedFor == [];
				}

				// The server signs downloads of this path and deletes it with the message.
				function isOwnUnusedUpload(path) {
					let upload = get(/databases/$(database)/documents/uploads/$(path.replace('/', '_'))).data;
					return path.matches('message/.+')
						&& upload.path == path
						&& upload.ownerId == request.auth.uid
						&& upload.status == 'pending';
				}

				function hasValidAttachment(data) {
					return data.kind == 'text'
						? data.imagePath == null
						: data.kind == 'image' && isOwnUnusedUpload(data.imagePath);
				}

				function canReachPeer(memberIds) {
					let peerId = memberIds[0] == request.auth.uid ? memberIds[1] : memberIds[0];
					return exists(/databases/$(database)/documents/profiles/$(peerId))
						&& !exists(/databases/$(database)/documents/users/$(peerId)/userBlocks/$(request.auth.uid));
				}

				function isDeliverable(data, conversation) {
					return conversation.type == 'group'
						? conversation.isKeyEpochPublished && data.keyEpoch == conversation.keyEpoch && data.keyVersions == null
						: data.keyVersions == conversation.keyVersions && data.keyEpoch == null && canReachPeer(conversation.memberIds);
				}

				function canSend(data, conversation) {
					return isParticipant(conversation)
						&& isValidMessage(data)
						&& hasValidAttachment(data)
						&& isDeliverable(data, conversation)
						&& !exists(/databases/$(database)/documents/conversations/$(conversationId)/deletedMessages/$(messageId));
				}

				allow read: if isParticipant(getConversation());
				allow create: if canSend(request.resource.data, getConversation());
			}
		}

		// Jobs

		match /jobPostings/{postingId} {
			allow read: if resource.data.status in ['open', 'closed'] && isMember();
			allow read: if isOwningRecruiter(resource.data.recruiterId);
		}

		match /applications/{applicationId} {
			allow read: if isOwningMember(resource.data.applicantId);
			// The applicant's consent names the hospital.
			allow read: if isOwningRecruiter(resource.data.recruiterId)
				&& resource.data.hospitalName == getCaller().recruiterHospitalName;
		}

		match /resumes/{userId} {
			// Rules cannot check the entries of a list. submitApplication does, before it copies them.
			function isValidResume(data) {
				return data.keys().hasOnly(['userId', 'contactEmail', 'contactPhone', 'introduction', 'entries', 'updatedAt'])
					&& data.userId == userId
					&& isBoundedString(data.contactEmail, 254)
					&& isBoundedString(data.contactPhone, 20)
					&& isBoundedString(data.introduction, 2000)
					&& isBoundedList(data.entries, 100)
					&& data.updatedAt is int;
			}

			allow get: if isOwningMember(userId);
			allow create, update: if isOwningMember(userId) && isValidResume(request.resource.data);
		}

		// Published content

		match /events/{eventId} {
			allow read: if isMember();
		}

		match /calendarMonths/{month} {
			allow get: if isMember();
		}

		match /newsChannels/{channelId} {
			allow read: if isMember();
		}

		match /newsItems/{itemId} {
			allow read: if isMember();
		}

		match /ads/{adId} {
			allow read: if isMember();
		}

		match /hospitalEvaluations/{evaluationId} {
			allow read: if resource.data.isPublished == true && isMember();
		}

		match /evaluationYears/{year} {
			allow read: if isMember();
		}
	}
}
