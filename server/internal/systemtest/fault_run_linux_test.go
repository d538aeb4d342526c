package systemtest

import (
	"context"
	"flag"
	"fmt"
	"math/rand/v2"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/server/internal/app/apptest"
)

var (
	isFullRun = flag.Bool("fault.full", false, "run the full form of the fault run")
	faultSeed = flag.Uint64("fault.seed", 1, "seed for the order of the faults")
)

type faultRunSize struct {
	clientCount, messagesPerClient            int
	killCount, databaseRestartCount, cutCount int
}

var (
	shortRun = faultRunSize{clientCount: 10, messagesPerClient: 50, killCount: 3, databaseRestartCount: 1, cutCount: 4}
	fullRun  = faultRunSize{clientCount: 50, messagesPerClient: 200, killCount: 20, databaseRestartCount: 5, cutCount: 25}
)

// faultTarget is a server behind a relay, on a PostgreSQL cluster of its own.
type faultTarget struct {
	*deployment

	cluster *cluster
	relay   *relay
	server  *process
	address string
}

func startFaultTarget(t *testing.T) *faultTarget {
	t.Helper()
	target := &faultTarget{cluster: startCluster(t), relay: startRelay(t)}
	target.deployment = newDeployment(t, target.cluster.getURL(), "none")
	target.startBehindRelay()
	return target
}

func (f *faultTarget) startBehindRelay() {
	f.server, f.address = f.startServer()
	f.relay.setTarget(f.address)
}

func (f *faultTarget) killServer() {
	f.server.stop(syscall.SIGKILL)
	f.relay.setTarget("")
	f.startBehindRelay()
}

func (f *faultTarget) cutConnections() { f.relay.setTarget(f.address) }

func (f *faultTarget) listShuffledFaults(size faultRunSize) []func() {
	faults := slices.Concat(
		slices.Repeat([]func(){f.killServer}, size.killCount),
		slices.Repeat([]func(){f.cluster.restartAfterCrash}, size.databaseRestartCount),
		slices.Repeat([]func(){f.cutConnections}, size.cutCount))
	rand.New(rand.NewPCG(*faultSeed, 0)).Shuffle(len(faults), func(a, b int) { faults[a], faults[b] = faults[b], faults[a] })
	return faults
}

// createClients returns the members of one group, each with a full outbox.
func (f *faultTarget) createClients(size faultRunSize) []*faultClient {
	server := apptest.AttachServer(f.t, "http://"+f.relay.address.String(), f.openPool())
	members := make([]*apptest.Client, size.clientCount)
	for index := range members {
		members[index] = server.CreateMember(fmt.Sprintf("Member %d", index))
	}
	groupID := server.CreateAdmin("Ana").CreateGroup("Family", members...)
	var clients []*faultClient
	for _, member := range members {
		client := &faultClient{
			serverURL: server.URL, token: member.Token, groupID: groupID,
			acknowledgedSequences: map[uuid.UUID]int64{}, clientIDBySequence: map[int64]uuid.UUID{},
		}
		for range size.messagesPerClient {
			client.outbox = append(client.outbox, uuid.New())
		}
		clients = append(clients, client)
	}
	return clients
}

// sendUnderFaults returns once every outbox is empty. Acknowledgements trigger the faults, so they
// are spread evenly on a machine of any speed.
func sendUnderFaults(t *testing.T, clients []*faultClient, messageCount int, faults []func()) {
	t.Helper()
	ctx, stopClients := context.WithCancel(t.Context())
	defer stopClients()
	runs, ctx := errgroup.WithContext(ctx)
	acknowledgements := make(chan struct{})
	for _, client := range clients {
		runs.Go(func() error { return client.run(ctx, acknowledgements) })
	}
	faultInterval := messageCount / (len(faults) + 1)
	for acknowledgedCount := 1; acknowledgedCount <= messageCount; acknowledgedCount++ {
		select {
		case <-acknowledgements:
		case <-ctx.Done():
			require.NoError(t, runs.Wait())
		case <-time.After(waitTimeout):
			require.FailNow(t, "no progress", "%d of %d messages are acknowledged", acknowledgedCount-1, messageCount)
		}
		if acknowledgedCount%faultInterval == 0 && len(faults) > 0 {
			faults[0]()
			faults = faults[1:]
		}
	}
	stopClients()
	require.NoError(t, runs.Wait())
}

func TestFaultRunLosesAndDuplicatesNothing(t *testing.T) {
	t.Parallel()
	size := shortRun
	if *isFullRun {
		size = fullRun
	}
	target := startFaultTarget(t)
	clients, messageCount := target.createClients(size), size.clientCount*size.messagesPerClient

	sendUnderFaults(t, clients, messageCount, target.listShuffledFaults(size))

	var storedHistory []uuid.UUID
	const query = "SELECT array_agg(client_id ORDER BY sequence) FROM messages WHERE text = client_id::text"
	require.NoError(t, target.openPool().QueryRow(t.Context(), query).Scan(&storedHistory))
	require.Len(t, storedHistory, messageCount)
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	var sendCount int
	for _, client := range clients {
		// This read would be a 401 for a client that was signed out.
		require.NoError(t, retryUntilDone(ctx, func() error { return client.readChanges(ctx) }))
		require.Equal(t, storedHistory, client.listHistory())
		for clientID, sequence := range client.acknowledgedSequences {
			require.Equal(t, clientID, client.clientIDBySequence[sequence], "message acknowledged with sequence %d", sequence)
		}
		sendCount += client.sendCount
	}
	t.Logf("%+v: %d messages stored, %d sends repeated", size, len(storedHistory), sendCount-messageCount)
}
