async def deliver_purchase(client, store, proof):
    return await client.post("/billing/purchases", json={"store": store, "proof": proof})


async def get_entitlement(client):
    return (await client.get_json("/account"))["entitlement"]


async def get_tier(client):
    return (await get_entitlement(client))["tier"]
