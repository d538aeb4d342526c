package messages_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

type queuedSend struct {
	sender    *apptest.Client
	clientID  uuid.UUID
	text      string
	replyToID *uuid.UUID
}

// sendInBatch queues sends while the group is locked, behind a send with its own transaction that
// takes sequence 2. It returns "sequence text" or the error code for each of sends.
func sendInBatch(t *testing.T, family apptest.Family, sends ...queuedSend) []string {
	return sendAfterStall(t, family, 0, sends...)
}

// sendAfterStall is sendInBatch with the clock advanced by stallDuration while the group is locked.
func sendAfterStall(t *testing.T, family apptest.Family, stallDuration time.Duration, sends ...queuedSend) []string {
	quoted := family.Ana.SendText(family.GroupID, "quoted")
	service := messages.NewService(family.Server.Pool, family.Server.Clock, realtime.NewHub(), nil, 1000)
	tx, err := family.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = store.New(tx).LockGroup(t.Context(), family.GroupID)
	require.NoError(t, err)

	sends = append([]queuedSend{{family.Ana, uuid.New(), "reply", &quoted.ID}}, sends...)
	summaries := make([]string, len(sends))
	var replies sync.WaitGroup
	replies.Add(len(sends))
	for index, send := range sends {
		request := api.NewMessage{ClientID: send.clientID, Kind: "text", Text: &send.text, ReplyToID: send.replyToID}
		service.QueueSend(session.Caller{UserID: send.sender.UserID}, family.GroupID, request, func(message api.Message, err error) {
			defer replies.Done()
			if err != nil {
				summaries[index] = string(apperror.Classify(err).Code)
			} else {
				summaries[index] = fmt.Sprint(message.Sequence, " ", *message.Text)
			}
		})
	}
	family.Server.Clock.Advance(stallDuration)
	require.NoError(t, tx.Commit(t.Context()))
	replies.Wait()
	return summaries[1:]
}

func TestQueuedSendsShareOneTransaction(t *testing.T) {
	family := apptest.CreateFamily(t)

	sendInBatch(t, family, queuedSend{family.Ben, uuid.New(), "batched", nil}, queuedSend{family.Cleo, uuid.New(), "batched", nil})

	var transactionCount int
	require.NoError(t, family.Server.Pool.QueryRow(t.Context(),
		"SELECT count(DISTINCT xmin::text) FROM messages WHERE text = 'batched'").Scan(&transactionCount))
	require.Equal(t, 1, transactionCount)
}

func TestDuplicateWithinBatchLeavesNoSequenceGap(t *testing.T) {
	family := apptest.CreateFamily(t)
	repeated := queuedSend{family.Ben, uuid.New(), "once", nil}

	summaries := sendInBatch(t, family, repeated, repeated, queuedSend{family.Cleo, uuid.New(), "next", nil})

	require.Equal(t, []string{"3 once", "3 once", "4 next"}, summaries)
	require.EqualValues(t, 4, family.Ana.GetGroup(family.GroupID).Revision)
}

func TestRefusedSendsDoNotAffectTheirBatch(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": "admins"})

	summaries := sendInBatch(t, family,
		queuedSend{family.Ana, uuid.New(), "first", nil},
		queuedSend{family.Server.CreateMember("Dan"), uuid.New(), "not a member", nil},
		queuedSend{family.Ben, uuid.New(), "may not post", nil},
		queuedSend{family.Ana, uuid.New(), "unknown quote", new(uuid.New())},
		queuedSend{family.Ana, uuid.New(), "last", nil})

	require.Equal(t, []string{"3 first", "not_found", "posting_forbidden", "invalid_request", "4 last"}, summaries)
}

func TestQueueLongerThanOneBatchKeepsItsOrder(t *testing.T) {
	family := apptest.CreateFamily(t)
	sends := make([]queuedSend, 40)
	for index := range sends {
		sends[index] = queuedSend{family.Ben, uuid.New(), fmt.Sprint("text ", index), nil}
	}

	summaries := sendInBatch(t, family, sends...)

	require.Equal(t, []string{"34 text 31", "35 text 32", "42 text 39"}, []string{summaries[31], summaries[32], summaries[39]})
}

func TestSendQueuedForMoreThan20SecondsGetsARetryableRefusal(t *testing.T) {
	family := apptest.CreateFamily(t)

	summaries := sendAfterStall(t, family, 21*time.Second, queuedSend{family.Ben, uuid.New(), "late", nil})

	require.Equal(t, []string{"service_unavailable"}, summaries)
}
