"""The state transitions of a run, as Lua scripts so that each is atomic."""

_KEYS = "local run, events, lease, waiting, queue, worker = unpack(KEYS)"

# Returns the outcome and, with 'created', the time by which the run is ordered: its arrival plus
# `delay_ms_per_run` for each unfinished run of its address, and after every one of those.
CREATE_RUN = f"""{_KEYS}
local install_leases, address_leases, address_order = KEYS[7], KEYS[8], KEYS[9]
local run_id, install_id, request, phase, queue_timeout, ttl,
  max_queued_count, max_runs_per_install, max_runs_per_address, delay_ms_per_run = unpack(ARGV)

local function count_unfinished_runs(leases)
  for _, other_lease in ipairs(redis.call('SMEMBERS', leases)) do
    if redis.call('EXISTS', other_lease) == 0 then redis.call('SREM', leases, other_lease) end
  end
  return redis.call('SCARD', leases)
end

if redis.call('EXISTS', worker) == 0 then return {{'no_worker'}} end
local install_count = count_unfinished_runs(install_leases)
if install_count >= tonumber(max_runs_per_install) then return {{'install_limit'}} end
local address_count = count_unfinished_runs(address_leases)
if address_count >= tonumber(max_runs_per_address) then return {{'address_limit'}} end

local now, microseconds = unpack(redis.call('TIME'))
redis.call('ZREMRANGEBYSCORE', waiting, '-inf', now - queue_timeout)
if redis.call('ZCARD', waiting) >= tonumber(max_queued_count) then return {{'queue_full'}} end

redis.call('ZADD', waiting, now, run_id)
redis.call('HSET', run, 'install_id', install_id, 'request', request)
redis.call('XADD', events, '*', 'name', 'phase', 'data', phase)
redis.call('SET', lease, 1, 'EX', queue_timeout)
redis.call('SADD', install_leases, lease)
redis.call('SADD', address_leases, lease)
for _, key in ipairs({{run, events, waiting, install_leases, address_leases}}) do
  redis.call('EXPIRE', key, ttl)
end

local now_ms = now * 1000 + math.floor(microseconds / 1000)
local previous_order_ms = address_count > 0 and redis.call('GET', address_order) or 0
local order_ms = math.max(now_ms + address_count * delay_ms_per_run, previous_order_ms + 1)
redis.call('SET', address_order, order_ms, 'EX', ttl)
return {{'created', order_ms}}
"""

# arq leaves a job in its queue until the job ends, and examines it again at every poll.
# Removing it here keeps polls cheap, and no other worker starts it if this one exits.
CLAIM_RUN = f"""{_KEYS}
local run_id, start_time_ms, phase, lease_seconds = unpack(ARGV)
redis.call('ZREM', queue, run_id)
redis.call('ZREM', waiting, run_id)
local request = redis.call('HGET', run, 'request')
if not request or redis.call('EXISTS', lease) == 0 then return false end

redis.call('HDEL', run, 'request')
redis.call('HSET', run, 'start_time_ms', start_time_ms)
redis.call('XADD', events, '*', 'name', 'phase', 'data', phase)
redis.call('SET', lease, 1, 'EX', lease_seconds)
return request
"""

_IS_ENDED = "redis.call('EXISTS', run) == 0 or redis.call('HEXISTS', run, 'is_finished') == 1"

APPEND_EVENTS = f"""{_KEYS}
local lease_seconds, ttl = ARGV[1], ARGV[2]
if {_IS_ENDED} then return 0 end

for index = 3, #ARGV, 2 do
  redis.call('XADD', events, '*', 'name', ARGV[index], 'data', ARGV[index + 1])
end
redis.call('SET', lease, 1, 'EX', lease_seconds)
for _, key in ipairs({{run, events}}) do redis.call('EXPIRE', key, ttl) end
return 1
"""

FINISH_RUN = f"""{_KEYS}
local run_id, done, ttl = unpack(ARGV)
if {_IS_ENDED} then return 0 end

redis.call('ZREM', waiting, run_id)
redis.call('HDEL', run, 'request')
redis.call('HSET', run, 'is_finished', 1)
redis.call('XADD', events, '*', 'name', 'done', 'data', done)
redis.call('DEL', lease)
for _, key in ipairs({{run, events}}) do redis.call('EXPIRE', key, ttl) end
return 1
"""
